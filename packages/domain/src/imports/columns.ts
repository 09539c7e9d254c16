import { EXPORT_FIELDS, FORMATS, type ExportField, type ExportFormat } from './formats.ts';

/** The column of each field that the file has, counted from 0. */
export type ExportColumns = Partial<Record<ExportField, number>>;

const CURRENCY_IN_HEADER = /(rate|amount)[\s_]*\(?([a-z]{3})\)?\s*$/i;

const comparableHeader = (header: string) =>
  header
    .normalize('NFKC')
    .replace(CURRENCY_IN_HEADER, '$1')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');

function columnsNamedBy(formats: ExportFormat[], headers: string[]): ExportColumns {
  const present = headers.map(comparableHeader);
  const columns: ExportColumns = {};

  for (const field of EXPORT_FIELDS) {
    const column = formats
      .flatMap((format) => format.headers[field] ?? [])
      .map((name) => present.indexOf(comparableHeader(name)))
      .find((index) => index >= 0);
    if (column !== undefined) columns[field] = column;
  }
  return columns;
}

/**
 * The format, if the headers show one, and every column that any format has a name for. So a
 * column such as Invoiced counts where someone has added it by hand.
 */
export function recogniseHeaders(headers: string[]) {
  const format = FORMATS.find((candidate) => {
    const columns = columnsNamedBy([candidate], headers);
    return candidate.marks.every((field) => field in columns);
  });
  return { format, columns: columnsNamedBy(format ? [format, ...FORMATS] : FORMATS, headers) };
}

/** Finds EUR in Amount (EUR), amount_eur or Betrag (EUR). */
export function currencyInHeader(header = ''): string | undefined {
  const name = header.normalize('NFKC');
  return (CURRENCY_IN_HEADER.exec(name)?.[2] ?? /\(([A-Z]{3})\)$/.exec(name)?.[1])?.toUpperCase();
}

/** What keeps these columns from describing time. Undefined when nothing does. */
export function problemWithColumns(columns: ExportColumns): string | undefined {
  if (columns.date === undefined) return 'Choose the column that has the date.';
  if ((columns.duration ?? columns.minutes ?? columns.endTime) === undefined) {
    return 'Choose the column that has the hours, the minutes or the end time.';
  }
  return undefined;
}
