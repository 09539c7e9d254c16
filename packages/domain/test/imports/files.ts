import { readFileSync } from 'node:fs';

import { atOnce } from '../../src/imports/steps.ts';
import { planTimeImport, readTimeExport } from '../../src/index.ts';

export const fixture = (name: string) =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

export const read = (text: string, options = {}) =>
  readTimeExport(text, { timeZone: 'Europe/Berlin', ...options });

export const plan = (text: string) => atOnce(planTimeImport(read(text)));

const A_ROW = {
  Project: 'Storefront',
  Description: 'Checkout',
  'Start Date': '2026-03-18',
  'Start Time': '09:00',
  'End Date': '',
  'End Time': '',
  'Duration (h)': '1:00',
};

/** A Clockify report with these cells in place of the usual ones. */
export function aReport(...rows) {
  const filled = rows.map((row) => ({ ...A_ROW, ...row }));
  const lines = [Object.keys(filled[0]), ...filled.map(Object.values)];
  return lines.map((cells) => cells.map((cell) => `"${cell}"`).join()).join('\n');
}

export const entryWith = (cells) => read(aReport(cells)).entries[0];
