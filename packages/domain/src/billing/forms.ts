import { normalizeEmail } from '../accounts/sign-in.ts';
import { Email, Id, MAX_NAME_LENGTH, Name, requiredText, type } from '../fields.ts';
import { formatInvoiceNumber } from '../invoices/numbers.ts';
import { Percent, Rate, type Decimal } from './money.ts';
import { Client, Project, Workspace } from './records.ts';
import {
  readTypedDecimal,
  typedDecimal,
  withWesternDigits,
  type DecimalMark,
} from './typed-decimal.ts';

const Trimmed = type('string').pipe((typed) => typed.trim());

/** Anything but digits becomes a number that every whole-number field refuses. */
const TypedDigits = Trimmed.pipe(withWesternDigits, (typed) =>
  /^\d+$/.test(typed) ? Number(typed) : -1,
);

/** Left blank, it is null. */
export const TypedOptionalEmail = type('string').pipe(
  (typed) => (typed.trim() === '' ? null : normalizeEmail(typed)),
  Email.or('null').configure({ message: 'Enter an email address such as name@example.com' }),
);

/** Null while the text is blank or no rate. A currency sign, as in €80, is passed over. */
export function readTypedRate(typed: string, decimalMark: DecimalMark): Decimal | null {
  const decimal = readTypedDecimal(typed.trim().replace(/^\p{Sc}|\p{Sc}$/u, ''), decimalMark);
  return Rate.allows(decimal) ? decimal : null;
}

/** Left blank, it is null, and the next rate in the order applies. */
function typedOptionalRate(decimalMark: DecimalMark) {
  return type('string').pipe(
    (typed) => (typed.trim() === '' ? null : (readTypedRate(typed, decimalMark) ?? '')),
    Rate.or('null').configure({ message: 'Enter a rate of 0 or more, or leave it blank' }),
  );
}

/** With or without its sign. */
export function typedPercent(decimalMark: DecimalMark) {
  return Trimmed.pipe((typed) => typed.replace(/%$/, ''), typedDecimal(decimalMark, Percent));
}

export function clientForm(decimalMark: DecimalMark) {
  return Client.omit('id', 'workspaceId', 'archivedAt').merge({
    name: Trimmed.to(Name),
    billingEmail: TypedOptionalEmail,
    defaultRate: type('string').pipe((typed) => readTypedRate(typed, decimalMark) ?? '', Rate),
    taxPct: typedPercent(decimalMark),
    paymentTermsDays: TypedDigits.to(Client.get('paymentTermsDays')),
  });
}
export type ClientFormValues = ReturnType<typeof clientForm>['inferIn'];
export type ClientDetails = ReturnType<typeof clientForm>['infer'];

export function projectForm(decimalMark: DecimalMark) {
  const rate = typedOptionalRate(decimalMark);

  return Project.pick('color', 'isBillable').merge({
    name: Trimmed.to(Name),
    clientId: Id.or('null'),
    hourlyRate: rate,
    /** By user id. */
    personRates: type({ '[string]': rate }),
  });
}
export type ProjectFormValues = ReturnType<typeof projectForm>['inferIn'];
export type ProjectDetails = ReturnType<typeof projectForm>['infer'];

export const BusinessNameForm = type({
  businessName: Trimmed.to(requiredText(MAX_NAME_LENGTH, 'Enter the name that you trade under')),
  address: Workspace.get('address'),
  country: Workspace.get('country'),
  taxId: Workspace.get('taxId'),
  paymentInstructions: Workspace.get('paymentInstructions'),
});

/** Numbers only go up within a prefix. A new prefix may start again at 1. */
export function numberingForm(lastIssued: { prefix: string; sequence: number }[]) {
  return type({
    invoicePrefix: Workspace.get('invoicePrefix'),
    nextInvoiceNumber: TypedDigits.to(Workspace.get('nextInvoiceNumber')),
  }).narrow(({ invoicePrefix, nextInvoiceNumber }, context) => {
    const last = lastIssued.find(({ prefix }) => prefix === invoicePrefix)?.sequence ?? 0;
    if (nextInvoiceNumber > last) return true;

    return context.reject({
      relativePath: ['nextInvoiceNumber'],
      message: `${formatInvoiceNumber(invoicePrefix, last)} is already issued. Enter ${last + 1} or more`,
    });
  });
}
export type InvoiceNumbering = ReturnType<typeof numberingForm>['infer'];

/** A form saves only these, so that it never undoes what someone else changed while it was open. */
export function fieldsChangedFrom<Values extends object>(opened: Values, saved: Values) {
  const changed: Partial<Values> = {};
  for (const field in saved) {
    if (saved[field] !== opened[field]) changed[field] = saved[field];
  }
  return changed;
}
