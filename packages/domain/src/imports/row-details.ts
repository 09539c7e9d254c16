import { Currency, Rate, type Decimal } from '../billing/money.ts';
import type { DecimalMark } from '../billing/typed-decimal.ts';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../fields.ts';
import { InputError } from '../input-error.ts';
import { fitText, storable } from './names.ts';
import { readMoney } from './numbers.ts';
import { readOrRefuse, type Cell } from './row-timing.ts';
import { readYesOrNo } from './yes-or-no.ts';

export interface Details {
  /** Empty where the row names none, as are `person` and `email`. */
  client: string;
  project: string;
  task: string;
  note: string;
  person: string;
  email: string;
  isBillable: boolean;
  isInvoiced: boolean;
  rate: Decimal | null;
  amount: Decimal | null;
  currency: string | null;
}

/** What holds for all the amounts of one file. */
export interface MoneyStyle {
  decimalMark: DecimalMark | undefined;
  currency: string | undefined;
}

/** Reads what a row's work was, whose, and what it is worth, or throws the reason. */
export function readDetails(cell: Cell, style: MoneyStyle): Details {
  const client = asName(cell('client'));
  const email = asName(cell('email')).toLowerCase();

  return {
    client,
    project: asName(cell('project')) || client || 'No project',
    ...taskAndNote(cell),
    person: asName(`${cell('person')} ${cell('lastName')}`) || email,
    email,
    isBillable: readOrRefuse(readYesOrNo, cell('billable'), 'yes or no'),
    isInvoiced:
      readOrRefuse(readYesOrNo, cell('invoiced'), 'yes or no') ||
      readYesOrNo(cell('invoiceNumber')) !== false,
    rate: moneyIn(cell('rate'), style),
    amount: moneyIn(cell('amount'), style),
    currency: currencyIn(cell('currency')) ?? style.currency ?? null,
  };
}

const asName = (cell: string) => fitText(cell.normalize(), MAX_NAME_LENGTH);

/** With no task, the description names the work. What a title cannot hold goes in the note. */
function taskAndNote(cell: Cell): { task: string; note: string } {
  const title = (cell('task') || cell('description')).normalize();
  const task = fitText(title.split('\n')[0] ?? '', MAX_TITLE_LENGTH);

  const lines = [
    task === fitText(title, Infinity) ? '' : title,
    cell('task') && cell('description'),
    cell('tags') && `Tags: ${cell('tags')}`,
  ];
  const note = storable(lines.filter(Boolean).join('\n'));
  if (note.length > MAX_NOTE_LENGTH) {
    throw new InputError(`Its note is longer than ${MAX_NOTE_LENGTH} characters.`);
  }
  return { task: task || 'No description', note };
}

function moneyIn(cell: string, { decimalMark }: MoneyStyle): Decimal | null {
  const money = cell && readMoney(cell, decimalMark);
  return money && Rate.allows(money) ? money : null;
}

/** Reads EUR, or Euro - EUR. */
function currencyIn(cell: string): string | undefined {
  const code = cell
    .split(/\s[-–—]\s/)
    .pop()
    ?.toUpperCase();
  return Currency.allows(code) ? code : undefined;
}
