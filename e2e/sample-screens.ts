import { rowsOf } from '@focus/client/test/test-device';

/** For each route, a text that shows once it has loaded the sample account's data. */
export const SCREENS = {
  '/': 'Spring catalogue',
  '/search': 'Search cards',
  '/board/[boardId]': 'Review shipping rates',
  '/board/[boardId]/members': 'Theo Brandt',
  '/board/[boardId]/settings': 'Shelves look ahead',
  '/board/[boardId]/trash': 'Wish lists',
  '/card/[cardId]': 'Design payment errors',
  '/card-time/[cardId]': /^Theo Brandt ·/,
  '/timer': 'Design payment errors',
  '/timer-lengths': 'Focus, in minutes',
  '/today': 'Cup sleeve artwork',
  '/brief': 'Postpone',
  '/time': /^Billable \d/,
  '/entry/new': 'Duration',
  '/entry/[entryId]': 'Delete',
  '/invoices': 'INV-0023',
  '/invoices/[invoiceId]': 'Payments',
  '/invoice-pdf/[invoiceId]': 'Invoice PDF',
  '/draft/[draftId]': 'Typeface licence',
  '/draft-pdf/[draftId]': 'Preview',
  '/more': 'Mara Quill',
  '/more/account': 'This device',
  '/more/business': 'Next invoice number',
  '/more/clients': 'Moonmoth Coffee',
  '/client/[clientId]': 'Billing increment',
  '/more/projects': 'Studio admin',
  '/project/[projectId]': 'Rates by person',
  '/more/triggers': '08:45',
  '/trigger/new?type=timeOfDay': 'Then offer',
  '/trigger/[triggerId]': /^Save$/,
  '/more/health-goals': 'Hours of sleep',
  '/more/widget': 'Set it up there',
  '/more/import': 'Bring your history',
  '/more/refused': 'Nothing was refused',
  '/delete-account': 'Boards that other people will lose',
  '/+not-found': 'Nothing here',
};

/** What fills the routes' parameters, read from a device of the sample account. */
export async function sampleIds(device) {
  const find = async (table, matches = () => true) =>
    (await rowsOf(device, table)).find(matches).id;

  return {
    boardId: await find('boards', ({ name }) => name === 'Storefront'),
    projectId: await find('projects', ({ name }) => name === 'Storefront'),
    cardId: await find('cards', ({ title }) => title === 'Checkout flow redesign'),
    entryId: await find('sessions', ({ invoiceId }) => !invoiceId),
    invoiceId: await find('invoices', ({ number }) => number === 'INV-0022'),
    clientId: await find('clients'),
    draftId: await find('drafts'),
    triggerId: await find('triggers'),
  };
}

/** Arrives as the browser's Forward button does, which saves loading the app for each screen. */
export function openRoute(page, route, ids) {
  const url = route.replace(/\[(\w+)\]/, (_, name) => ids[name]);

  return page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}
