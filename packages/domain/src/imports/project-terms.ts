import Big from 'big.js';

import { Rate, type Decimal } from '../billing/money.ts';
import type { ImportedProject } from './commands.ts';
import type { ProjectNames } from './identity.ts';
import { comparableName } from './names.ts';
import type { ExportedEntry } from './read-time-export.ts';

/** An exported amount is rounded to a cent. */
const AMOUNT_TOLERANCE = 0.0051;

export interface ProjectEntries extends ProjectNames {
  entries: ExportedEntry[];
}

/** Each project's terms, as far as the file leaves no doubt about them. */
export function termsOfProjects(projects: ProjectEntries[]): ImportedProject[] {
  const byClient = new Map<string, ProjectEntries[]>();
  for (const project of projects) {
    const client = comparableName(project.client ?? '');
    byClient.set(client, [...(byClient.get(client) ?? []), project]);
  }
  return [...byClient.values()].flatMap(termsOfOneClient);
}

function termsOfOneClient(projects: ProjectEntries[]): ImportedProject[] {
  const currencies = new Set(
    projects.flatMap(({ entries }) => entries.map((entry) => entry.currency)),
  );
  currencies.delete(null);

  // A client has one currency, so rates in several cannot be kept.
  const terms = projects.map(({ project, client, entries }) => {
    const billable = entries.filter((entry) => entry.isBillable);
    const rate = currencies.size > 1 ? null : rateOf(billable);
    return { project, client, isBillable: billable.length > 0, rate };
  });

  const currency = onlyOne([...currencies]);
  const clientRate = onlyOne(terms.filter((term) => term.isBillable).map((term) => term.rate));
  return terms.map((term) => ({ ...term, currency, clientRate }));
}

function onlyOne<Value>(values: (Value | null)[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

function rateOf(entries: ExportedEntry[]): Decimal | null {
  const isStated = entries.some((entry) => entry.rate !== null);
  const rate = isStated ? onlyOne(entries.map((entry) => entry.rate)) : rateBehindAmounts(entries);
  return rate === '0' ? null : rate;
}

/** The one whole rate that gives every amount, or else the one rate in cents that does. */
function rateBehindAmounts(entries: ExportedEntry[]): Decimal | null {
  let lowest = 0;
  let highest = Infinity;
  for (const { amount, durationSec } of entries) {
    if (amount === null) return null;
    lowest = Math.max(lowest, ((Number(amount) - AMOUNT_TOLERANCE) * 3600) / durationSec);
    highest = Math.min(highest, ((Number(amount) + AMOUNT_TOLERANCE) * 3600) / durationSec);
  }

  const scale = [1, 100].find((by) => Math.ceil(lowest * by) === Math.floor(highest * by));
  const rate =
    scale &&
    Big(Math.ceil(lowest * scale))
      .div(scale)
      .toFixed();
  return Rate.allows(rate) ? rate : null;
}
