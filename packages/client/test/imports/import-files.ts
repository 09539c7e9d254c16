import { importBoard, importTime, ownedWorkspaces, planImport } from '../../src/index.ts';

const A_ROW = {
  User: 'Mara Quinn',
  Client: 'Paper Otter',
  Project: 'Catalogue',
  Description: 'Layout',
  Billable: 'Yes',
  'Start date': '2027-03-01',
  'Start time': '10:00:00',
  Duration: '01:00:00',
  'Amount (USD)': '80.00',
};

/** A Toggl report with these cells in place of the usual ones. */
export function aTogglReport(rows) {
  const filled = rows.map((row) => ({ ...A_ROW, ...row }));
  return [Object.keys(filled[0]), ...filled.map(Object.values)].join('\n');
}

export const onDays = (...days) => days.map((day) => ({ 'Start date': `2027-03-0${day}` }));

export const aTrelloBoard = (titles = ['Pricing page']) =>
  JSON.stringify({
    id: 'board',
    name: 'Website launch',
    lists: ['Ideas', 'Done', 'Someday'].map((name, pos) => ({ id: name, name, pos })),
    cards: [
      ...titles.map((name, pos) => ({
        id: `card${pos}`,
        idList: 'Ideas',
        name,
        pos,
        due: '2027-04-26T19:00:00.000Z',
        labels: [{ name: 'Design' }],
      })),
      { id: 'archived', idList: 'Ideas', name: 'Old logo', closed: true },
    ],
    checklists: [{ idCard: 'card0', checkItems: [{ name: 'Sketch', state: 'complete' }] }],
  });

/** Reads and imports a file as Mara Quinn, with none of it billed. */
export async function importText(device, text: string, overrides = {}) {
  const [workspace] = await device.read(ownedWorkspaces());
  const settings = {
    workspaceId: workspace.id,
    fileName: 'export.csv',
    timeZone: 'Europe/Berlin',
    ownIdentity: 'mara quinn',
    ownCurrency: 'EUR',
    billedThrough: null,
    ...overrides,
  };

  const plan = await planImport(text, settings);
  return (plan.source === 'trello' ? importBoard : importTime)(device, plan, settings);
}
