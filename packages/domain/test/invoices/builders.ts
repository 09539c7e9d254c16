import { newClient, priceDraft } from '../../src/index.ts';

export const aDraft = (fields = {}) => ({
  clientId: 'otter',
  periodFrom: '2027-03-01',
  periodTo: '2027-03-11',
  dueDate: null,
  taxKind: 'standard',
  taxPct: '0',
  taxReason: '',
  hasTimeList: false,
  manualLines: [],
  rewordedTasks: [],
  leftOutTasks: [],
  ...fields,
});

/** An hour on the card "checkout" of the project "shop", whose task key is `shop:checkout`. */
export const someWork = (fields = {}) => ({
  id: 'first',
  userId: 'mara',
  projectId: 'shop',
  cardId: 'checkout',
  task: 'Checkout',
  start: '2027-03-02T09:00:00.000Z',
  durationSec: 3600,
  projectName: 'Storefront',
  projectRate: null,
  personRate: null,
  ...fields,
});

/** For a client who pays 90 euros an hour. */
export function priced(work, { draft = {}, client = {} } = {}) {
  const terms = newClient({ name: 'Paper Otter', currency: 'EUR', defaultRate: '90', ...client });
  return priceDraft(aDraft(draft), terms, work);
}
