import Papa from 'papaparse';

/** What a spreadsheet would run. A plain negative number is none, and stays a number. */
const FORMULA = /^(?!-\d+(?:\.\d+)?$)(?:[\t\r]|\s*[=+\-@])/;

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function writeCsv(header: string[], rows: string[][]): string {
  return `\ufeff${csvLines([header, ...rows])}`;
}

/** More rows for the end of a file that `writeCsv` began. */
export function csvLines(rows: string[][]): string {
  return rows.length > 0 ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';
}
