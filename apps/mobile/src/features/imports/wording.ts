import type { ImportSource } from '@focus/domain';

import { useAdapters } from '../../data/app-context';

export const SOURCE_NAMES: Record<ImportSource, string> = {
  toggl: 'Toggl Track',
  clockify: 'Clockify',
  harvest: 'Harvest',
  trello: 'Trello',
  focus: 'Timesheet',
  spreadsheet: 'Spreadsheet',
};

const PLURALS = { entry: 'entries', card: 'cards', 'archived card': 'archived cards', row: 'rows' };

export const itemOf = (source: ImportSource) => (source === 'trello' ? 'card' : 'entry');

/** Writes a count that can run to thousands, as 1 entry or 12,480 entries. */
export function useCounted() {
  const { tag } = useAdapters().locale;

  return (count: number, noun: keyof typeof PLURALS) =>
    `${count.toLocaleString(tag)} ${count === 1 ? noun : PLURALS[noun]}`;
}
