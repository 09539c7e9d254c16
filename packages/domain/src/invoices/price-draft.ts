import Big from 'big.js';

import { roundMoney, type Decimal } from '../billing/money.ts';
import { lineAmount, priceInvoice } from '../billing/pricing.ts';
import type { Client } from '../billing/records.ts';
import type { DraftContent, InvoiceLine, ManualLine } from './records.ts';
import { chargedTaxPct } from './tax.ts';
import { sumHours, taskKeyOf, timeLinesOf, type Work } from './time-lines.ts';

export interface DraftLine extends InvoiceLine {
  /** A time line's task key, or a manual line's id. */
  source: string;
  isLeftOut: boolean;
}

type UnpricedLine = Omit<DraftLine, 'amount'>;

export type PricedDraft = ReturnType<typeof priceDraft>;

/** What a draft comes to, given its client's unbilled work in its period, in time order. */
export function priceDraft<Item extends Work>(draft: DraftContent, client: Client, work: Item[]) {
  const { currency } = client;
  const leftOut = new Set(draft.leftOutTasks);
  const reworded = new Map(draft.rewordedTasks.map(({ id, description }) => [id, description]));
  const isBilled = (line: UnpricedLine) => !line.isLeftOut;
  const totalsOf = (lines: UnpricedLine[]) =>
    priceInvoice({ currency, taxPct: chargedTaxPct(draft), lines: lines.filter(isBilled) });

  const timeLines = timeLinesOf(work, client).map(
    ({ taskKey, task, projectName, quantity, rate }): UnpricedLine => ({
      kind: 'time',
      source: taskKey,
      description: reworded.get(taskKey) ?? task,
      detail: projectName,
      quantity,
      rate,
      isLeftOut: leftOut.has(taskKey),
    }),
  );
  const charges = [...timeLines, ...draft.manualLines.flatMap(asItem)];
  const base = { currency, amount: totalsOf(charges).subtotal };
  const lines = [...charges, ...draft.manualLines.flatMap((line) => asDiscount(line, base))];

  const { subtotal, tax, total } = totalsOf(lines);
  const billedTime = timeLines.filter(isBilled);

  return {
    currency,
    /** Those left out are here too, so that they can be put back. */
    lines: lines.map((line): DraftLine => ({ ...line, amount: lineAmount(line, currency) })),
    billedWork: work.filter((session) => !leftOut.has(taskKeyOf(session))),
    hours: sumHours(billedTime.map((line) => line.quantity)),
    taskCount: new Set(billedTime.map((line) => line.source)).size,
    subtotal,
    tax,
    total,
  };
}

function asItem(line: ManualLine): UnpricedLine[] {
  if (line.kind !== 'item') return [];

  const { id: source, description, quantity, rate } = line;
  return [{ kind: 'item', source, description, detail: '', quantity, rate, isLeftOut: false }];
}

/** A percentage is taken off the time and the items, not off other discounts. */
function asDiscount(line: ManualLine, base: { amount: Decimal; currency: string }): UnpricedLine[] {
  if (line.kind === 'item') return [];

  const { id: source, description } = line;
  const [amount, detail] =
    line.kind === 'discount'
      ? [Big(line.amount), '']
      : [Big(base.amount).times(line.percent).div(100), `${line.percent}% off`];

  const rate = roundMoney(amount.neg(), base.currency);
  return [{ kind: 'discount', source, description, detail, quantity: '1', rate, isLeftOut: false }];
}

/** A discount, or one of something, has no quantity and rate worth showing. */
export function isFixedAmount({ kind, quantity }: InvoiceLine): boolean {
  return kind !== 'time' && Big(quantity).eq(1);
}
