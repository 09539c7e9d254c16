import { normalizeEmail, TypedEmail } from '../accounts/sign-in.ts';
import { typedPercent } from '../billing/forms.ts';
import { Rate } from '../billing/money.ts';
import { typedDecimal, type DecimalMark } from '../billing/typed-decimal.ts';
import { Email, type } from '../fields.ts';
import {
  Draft,
  InvoiceEmail,
  LineDescription,
  LineQuantity,
  MAX_CC_EMAILS,
  Payment,
  type ManualLine,
} from './records.ts';
import { paidAmountIn } from './standing.ts';

const Price = Rate.configure({ message: 'Enter an amount of 0 or more' });

/** `value` is the price, the amount off or the percentage off. Only an item has a quantity. */
export interface ManualLineValues {
  description: string;
  quantity: string;
  value: string;
}

export function manualLineForm(decimalMark: DecimalMark, kind: ManualLine['kind']) {
  return type({
    description: LineDescription,
    quantity: typedDecimal(decimalMark, kind === 'item' ? LineQuantity : type('string')),
    value:
      kind === 'percentDiscount' ? typedPercent(decimalMark) : typedDecimal(decimalMark, Price),
  });
}

export function manualLineFrom(
  { id, kind }: Pick<ManualLine, 'id' | 'kind'>,
  { quantity, value, ...values }: ManualLineValues,
): ManualLine {
  const description = values.description.trim();

  if (kind === 'item') return { id, kind, description, quantity, rate: value };
  if (kind === 'discount') return { id, kind, description, amount: value };
  return { id, kind, description, percent: value };
}

export function valuesOfManualLine(line: ManualLine): ManualLineValues {
  const { description } = line;

  if (line.kind === 'item') return { description, quantity: line.quantity, value: line.rate };
  return {
    description,
    quantity: '1',
    value: line.kind === 'discount' ? line.amount : line.percent,
  };
}

export const invoiceTaxForm = (decimalMark: DecimalMark) =>
  Draft.pick('taxKind', 'taxReason').merge({ taxPct: typedPercent(decimalMark) });

export const paymentForm = (decimalMark: DecimalMark, currency: string) =>
  Payment.pick('paidOn', 'note').merge({
    amount: typedDecimal(decimalMark, paidAmountIn(currency)),
  });

/** Addresses parted by commas, semicolons or spaces. */
const TypedEmailList = type('string').pipe((typed, context) => {
  const emails = [...new Set(typed.match(/[^\s,;]+/g)?.map(normalizeEmail))];
  const malformed = emails.filter((email): boolean => !Email.allows(email));

  if (malformed.length > 0) {
    return context.error({ message: `“${malformed.join(', ')}” is not an email address` });
  }
  if (emails.length > MAX_CC_EMAILS) {
    return context.error({ message: `Copy at most ${MAX_CC_EMAILS} addresses` });
  }
  return emails;
});

export const InvoiceEmailForm = InvoiceEmail.merge({
  recipient: TypedEmail,
  ccEmails: TypedEmailList,
});
