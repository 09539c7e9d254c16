import Papa from 'papaparse';

import { InputError } from '../input-error.ts';
import { recogniseHeaders } from './columns.ts';
import { looksLikeDate } from './dates.ts';

const MAX_ROWS_ABOVE_HEADER = 20;
const SEPARATORS = [',', ';', '\t', '|'];

/**
 * Finds the separator and the row of column names together. Papa's own guess goes by the first
 * rows alone, and a title or decimal commas mislead it.
 */
export function findHeader(opening: string) {
  // A space after the separator would hide the quotation mark that opens a cell.
  const spaced = SEPARATORS.map((separator) => `${separator} `).filter((separator) =>
    opening.includes(`${separator}"`),
  );
  const candidates = [...spaced, ...SEPARATORS].flatMap((one) => candidatesWith(one, opening));

  // Only the right separator gives a date a cell of its own.
  const dated = candidates.filter(({ showsDates }) => showsDates);
  const likely = dated.length > 0 ? dated : candidates;

  const topScore = Math.max(...likely.map(({ score }) => score));
  const header = likely.find(({ score }) => score === topScore);
  if (!header) {
    throw new InputError(
      'This file has no row of column names. Choose a detailed time report as CSV, or a Trello board as JSON.',
    );
  }
  return header;
}

/** The first rows that could be the header. A name counts once, and a known name twice. */
function candidatesWith(separator: string, opening: string) {
  const config = {
    delimiter: separator,
    newline: '\n',
    preview: MAX_ROWS_ABOVE_HEADER + 1,
  } as const;
  const rows = Papa.parse<string[]>(opening, config).data.map((data, index) => {
    const cells = data.map((cell) => cell.trim());
    return { number: index + 1, cells, hasDate: cells.some(looksLikeDate) };
  });
  const showsDates = rows.some(({ hasDate }) => hasDate);

  return rows.flatMap(({ number, cells, hasDate }) => {
    const nameCount = cells.filter(Boolean).length;
    if (hasDate || nameCount < 2) return [];

    const score = nameCount + Object.keys(recogniseHeaders(cells).columns).length;
    return { number, cells, separator, showsDates, score };
  });
}
