import Papa from 'papaparse';

import { InputError } from '../input-error.ts';
import { findHeader } from './header-row.ts';
import { MAX_IMPORT_ROWS } from './records.ts';
import type { Steps } from './steps.ts';

/** How much text one step reads, and so the longest that a row can be. */
const WINDOW_LENGTH = 100_000;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

/** Reads the rows below the header, without those that are empty or repeat it. */
export function* readTable(fileText: string, [from, to]: [number, number]): Steps<Table> {
  const text = fileText.replace(/\r\n?/g, '\n').replace(/[\0\ufeff]/g, '');
  const header = findHeader(text.slice(0, WINDOW_LENGTH));
  const rows: TableRow[] = [];

  for (let offset = 0, number = 0; offset < text.length;) {
    yield from + ((to - from) * offset) / text.length;

    const records = parseWindow(text, offset, header.separator);
    if (records.length === 0) throw brokenQuotesAt(number + 1);

    for (const { cells, end, isBroken } of records) {
      offset = end;
      number += 1;
      if (isBroken) throw brokenQuotesAt(number);

      const hasValue = cells.some((cell, column) => cell !== '' && cell !== header.cells[column]);
      if (number > header.number && hasValue) rows.push({ number, cells });
    }
    if (rows.length > MAX_IMPORT_ROWS) {
      throw new InputError(
        `This file has more than ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Export a shorter period at a time.`,
      );
    }
  }
  return { headers: header.cells, rows };
}

/** The whole records in one window of the text, each with the offset at which it ends. */
function parseWindow(text: string, offset: number, separator: string) {
  const records: { cells: string[]; end: number; isBroken: boolean }[] = [];

  Papa.parse<string[]>(text.slice(offset, offset + WINDOW_LENGTH), {
    delimiter: separator,
    newline: '\n',
    step({ data, meta, errors }) {
      const cells = data.map((cell) => cell.trim());
      records.push({ cells, end: offset + meta.cursor, isBroken: errors.length > 0 });
    },
  });

  const isLastWindow = offset + WINDOW_LENGTH >= text.length;
  return isLastWindow ? records : records.slice(0, -1);
}

/** Such a row swallows those after it, so no part of the file can be trusted. */
const brokenQuotesAt = (number: number) =>
  new InputError(
    `Row ${number} has a quotation mark that is never closed. Remove it, or export the file again.`,
  );
