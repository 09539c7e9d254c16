import type { ImportSource } from './records.ts';

export const EXPORT_FIELDS = [
  'date',
  'startTime',
  'endDate',
  'endTime',
  'duration',
  'minutes',
  'client',
  'project',
  'task',
  'description',
  'tags',
  'person',
  'lastName',
  'email',
  'billable',
  'invoiced',
  'invoiceNumber',
  'rate',
  'amount',
  'currency',
] as const;
export type ExportField = (typeof EXPORT_FIELDS)[number];

export type TimeSource = Exclude<ImportSource, 'trello'>;

export interface ExportFormat {
  source: TimeSource;
  /** The names that each field's column can have. Where a file has several, the first counts. */
  headers: Partial<Record<ExportField, string[]>>;
  /** A file is of this format when it has all of these. */
  marks: ExportField[];
  /** Matches what the tool adds to a value, which is taken off again. */
  addition?: RegExp;
}

export const FORMATS: ExportFormat[] = [
  {
    source: 'focus',
    headers: {
      date: ['date'],
      startTime: ['start'],
      endTime: ['end'],
      duration: ['duration_hours'],
      task: ['task'],
      project: ['project'],
      client: ['client'],
      person: ['user'],
      invoiced: ['billed'],
    },
    marks: ['date', 'startTime', 'duration', 'task', 'invoiced'],
    // The apostrophe that keeps a spreadsheet from running a formula.
    addition: /^'(?=[\t\n]|\s*[=+\-@])/,
  },
  {
    source: 'toggl',
    headers: {
      date: ['Start date'],
      startTime: ['Start time'],
      endDate: ['End date', 'Stop date'],
      endTime: ['End time', 'Stop time'],
      duration: ['Duration'],
      client: ['Client'],
      project: ['Project'],
      task: ['Task'],
      description: ['Description'],
      tags: ['Tags'],
      person: ['User', 'Member'],
      email: ['Email'],
      billable: ['Billable'],
      amount: ['Amount'],
    },
    marks: ['date', 'startTime', 'duration', 'project', 'description'],
    // A dash stands for no value.
    addition: /^-$/,
  },
  {
    source: 'clockify',
    headers: {
      date: ['Start Date'],
      startTime: ['Start Time'],
      endDate: ['End Date'],
      endTime: ['End Time'],
      // The decimal is rounded.
      duration: ['Duration (h)', 'Duration (decimal)'],
      client: ['Client'],
      project: ['Project'],
      task: ['Task', 'Activity'],
      description: ['Description'],
      tags: ['Tags'],
      person: ['User'],
      email: ['Email'],
      billable: ['Billable'],
      invoiced: ['Invoiced'],
      invoiceNumber: ['Invoice ID'],
      rate: ['Billable Rate'],
      amount: ['Billable Amount'],
    },
    marks: ['date', 'startTime', 'endDate', 'endTime', 'project', 'description'],
  },
  {
    source: 'harvest',
    headers: {
      date: ['Date'],
      duration: ['Hours'],
      client: ['Client'],
      project: ['Project'],
      task: ['Task'],
      description: ['Notes', 'Note'],
      person: ['First Name'],
      lastName: ['Last Name'],
      billable: ['Billable?'],
      invoiced: ['Invoiced?'],
      rate: ['Billable Rate', 'Hourly rate'],
      amount: ['Billable Amount'],
      currency: ['Currency'],
    },
    marks: ['date', 'duration', 'project', 'task', 'person', 'lastName'],
  },
];
