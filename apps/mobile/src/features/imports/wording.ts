import type { ImportSource } from '@focus/domain';

export const SOURCE_NAMES: Record<ImportSource, string> = {
  toggl: 'Toggl Track',
  clockify: 'Clockify',
  harvest: 'Harvest',
  trello: 'Trello',
  focus: 'Timesheet',
  spreadsheet: 'Spreadsheet',
};

export const itemOf = (source: ImportSource) => (source === 'trello' ? 'card' : 'entry');
