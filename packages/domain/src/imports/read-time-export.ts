import type { DecimalMark } from '../billing/typed-decimal.ts';
import { InputError } from '../input-error.ts';
import {
  currencyInHeader,
  problemWithColumns,
  recogniseHeaders,
  type ExportColumns,
} from './columns.ts';
import {
  datePartOf,
  findDateOrder,
  looksLikeDate,
  type DateOrder,
  type OpenDate,
} from './dates.ts';
import type { TimeSource } from './formats.ts';
import { quoted } from './names.ts';
import { decimalMarkIn } from './numbers.ts';
import { readDetails, type Details } from './row-details.ts';
import { createTimingReader, type Cell, type Timing } from './row-timing.ts';
import { atOnce, eachInSteps, type Steps } from './steps.ts';
import { readTable, type Table, type TableRow } from './table.ts';

const SAMPLE_ROWS = 50;

export interface TimeExportOptions {
  /** The zone of the file's clock times. No export states it. */
  timeZone: string;
  /** Counts only where the file's dates leave it open. */
  dateOrder?: DateOrder;
  /** The user's own matching, in place of what the headers say. */
  columns?: ExportColumns;
}

export interface ExportedEntry extends Timing, Details {
  row: number;
}

export interface ImportProblem {
  /** As a spreadsheet numbers it. Null for a problem that is not about one row. */
  row: number | null;
  /** The card or checklist that it is about. */
  subject?: string;
  reason: string;
}

export interface TimeExport {
  source: TimeSource;
  /** Each column's name, and the first value below it. */
  headers: { name: string; sample: string }[];
  columns: ExportColumns;
  /** The option without which no entry can be read. `problems` says the same in words. */
  question: { about: 'columns' } | ({ about: 'dateOrder' } & OpenDate) | null;
  /** False where the file does not tell which time was invoiced. */
  tellsInvoiced: boolean;
  entries: ExportedEntry[];
  problems: ImportProblem[];
}

/** Reads any tool's CSV of time entries. Throws an `InputError` for another kind of file. */
export function readTimeExport(text: string, options: TimeExportOptions): TimeExport {
  return atOnce(readTimeExportInSteps(text, options));
}

export function* readTimeExportInSteps(
  text: string,
  options: TimeExportOptions,
): Steps<TimeExport> {
  const table = yield* readTable(text, [0, 0.2]);
  const { format, columns: recognised } = recogniseHeaders(table.headers);
  refuseOtherKinds(table, recognised);

  const columns = options.columns ?? recognised;
  const found = nothingYet(table, columns, format?.source ?? 'spreadsheet');

  const unmatched =
    format || options.columns ? problemWithColumns(columns) : 'Match the columns of this file.';
  if (unmatched) {
    const problems = [{ row: null, reason: unmatched }];
    return { ...found, question: { about: 'columns' }, problems };
  }

  const cellsOf = (row: TableRow) => cellReader(row, columns, format?.addition);
  const { dates, decimalMark, tellsInvoiced } = yield* survey(table.rows, cellsOf);

  const shown = findDateOrder(dates);
  const dateOrder = typeof shown === 'string' ? shown : (options.dateOrder ?? shown);
  if (typeof dateOrder !== 'string') {
    const reason = `Say whether the day or the month comes first in ${quoted(dateOrder.date)}.`;
    const problems = [{ row: null, reason }];
    return { ...found, question: { about: 'dateOrder', ...dateOrder }, problems };
  }

  const readTiming = createTimingReader(options.timeZone, dateOrder);
  const moneyHeaders = [columns.rate, columns.amount].map((column = -1) => table.headers[column]);
  const moneyStyle = { decimalMark, currency: moneyHeaders.map(currencyInHeader).find(Boolean) };

  yield* eachInSteps(table.rows, [0.3, 1], (row) => {
    try {
      if (row.cells.slice(table.headers.length).some(Boolean)) {
        throw new InputError('It has more cells than the header has columns.');
      }
      const cell = cellsOf(row);
      const details = readDetails(cell, moneyStyle);
      found.entries.push({ row: row.number, ...readTiming(cell), ...details });
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      found.problems.push({ row: row.number, reason: error.message });
    }
  });
  return { ...found, tellsInvoiced };
}

function nothingYet(table: Table, columns: ExportColumns, source: TimeSource): TimeExport {
  const firstRows = table.rows.slice(0, SAMPLE_ROWS);
  const headers = table.headers.map((name, column) => {
    return { name, sample: firstRows.map((row) => row.cells[column]).find(Boolean) ?? '' };
  });
  const nothing = { question: null, tellsInvoiced: false, entries: [], problems: [] };
  return { source, headers, columns, ...nothing };
}

function refuseOtherKinds({ headers, rows }: Table, columns: ExportColumns): void {
  if (rows.length === 0) {
    throw new InputError(
      'This file has no entries. Export the detailed report for a period that has time.',
    );
  }
  if (headers.some((header) => header.toLowerCase() === 'card id')) {
    throw new InputError('This is Trello’s CSV. Export the board as JSON instead.');
  }
  const hasDates = rows.slice(0, SAMPLE_ROWS).some((row) => row.cells.some(looksLikeDate));
  if (columns.date === undefined && !hasDates) {
    throw new InputError(
      'The rows of this file have no dates such as 2026-03-18, so it looks like a summary report. Export the detailed report as CSV instead.',
    );
  }
}

function cellReader(row: TableRow, columns: ExportColumns, addition: RegExp | undefined): Cell {
  return (field) => {
    const column = columns[field];
    // Time is billable unless the file says otherwise.
    if (column === undefined) return field === 'billable' ? 'yes' : '';

    const cell = row.cells[column] ?? '';
    return addition ? cell.replace(addition, '').trim() : cell;
  };
}

/** Gathers what only the whole file can tell. */
function* survey(rows: TableRow[], cellsOf: (row: TableRow) => Cell) {
  const dates = new Set<string>();
  const marks = new Set<DecimalMark | undefined>();
  let tellsInvoiced = false;

  yield* eachInSteps(rows, [0.2, 0.3], (row) => {
    const cell = cellsOf(row);
    dates.add(datePartOf(cell('date'))).add(datePartOf(cell('endDate')));
    for (const field of ['duration', 'rate', 'amount'] as const) {
      marks.add(decimalMarkIn(cell(field)));
    }
    tellsInvoiced ||= cell('invoiced') !== '' || cell('invoiceNumber') !== '';
  });

  marks.delete(undefined);
  const [decimalMark] = marks.size === 1 ? marks : [];
  return { dates, decimalMark, tellsInvoiced };
}
