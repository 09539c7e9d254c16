import {
  counted,
  daysBetween,
  type InvoiceLine,
  type InvoiceParty,
  isFixedAmount,
  periodOf,
  printedTaxReason,
} from '@focus/domain';

import type { InvoiceFacts } from '../invoice-facts.ts';
import type { FullDraft } from '../read-draft.ts';
import { spellingFor, type Spelling } from '../spelling.ts';
import { printedTimeListOf } from './printed-time-list.ts';

/** Where Unicode's CLDR gives US Letter as the paper size. */
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

type NumberedFacts = InvoiceFacts & { number: string };

export type PrintedPage = ReturnType<typeof printedPageOf>;

/** The texts that `invoice.typ` lays out. It works out and formats nothing itself. */
export function printedPageOf(invoice: NumberedFacts, full: FullDraft) {
  const { workspace } = full;
  const { invoiceLines, seller, buyer, taxKind } = invoice;
  const spell = spellingFor(invoice);
  const hasCountedItems = invoiceLines.some((line) => line.kind === 'item' && !isFixedAmount(line));

  return {
    paper: LETTER_COUNTRIES.includes(seller.country ?? '') ? 'us-letter' : 'a4',
    logo: workspace.logo,
    tagline: workspace.tagline,
    number: invoice.number,
    seller: printedParty(seller, spell),
    buyer: printedParty(buyer, spell),
    dueBy: spell.longDay(invoice.dueDate),
    facts: [
      { label: 'Issue date', value: spell.day(invoice.issueDate) },
      { label: 'Due date', value: spell.day(invoice.dueDate) },
      { label: 'Service period', value: spell.range(periodOf(invoice)) },
      { label: 'Your reference', value: invoice.reference.trim() },
      { label: 'Currency', value: invoice.currency },
    ].filter(({ value }) => value !== ''),

    quantityHeading: hasCountedItems || invoice.taskCount === 0 ? 'Quantity' : 'Hours',
    lines: invoiceLines.map((line) => printedLine(line, spell, hasCountedItems ? ' h' : '')),
    hoursInTotal: invoice.taskCount > 0 ? `${invoice.hours} hours in total` : '',
    subtotal: spell.money(invoice.subtotal),
    taxLabel: taxKind === 'standard' ? `Tax ${invoice.taxPct}%` : 'Tax',
    tax: spell.money(invoice.tax),
    taxReason: printedTaxReason(invoice),
    total: spell.money(invoice.total),

    paymentDetails: [
      ...linesOf(workspace.paymentInstructions).map(labelled),
      { label: 'Reference', value: invoice.number },
    ],
    terms: termsOf(invoice),
    notes: invoice.notes.trim(),
    timeList: invoice.hasTimeList && invoice.taskCount > 0 ? printedTimeListOf(full, spell) : null,
  };
}

function printedParty({ name, address, country, email, taxId }: InvoiceParty, spell: Spelling) {
  const lines = [...linesOf(address), country && spell.country(country), email].filter(Boolean);
  return { name, lines, taxId: taxId.trim() };
}

function printedLine(line: InvoiceLine, spell: Spelling, hoursUnit: string) {
  const { kind, description, detail, quantity } = line;
  const isFixed = isFixedAmount(line);
  const unit = kind === 'time' ? hoursUnit : '';

  return {
    description,
    detail: isFixed && kind === 'item' ? 'Fixed amount' : detail,
    quantity: isFixed ? '–' : quantity + unit,
    rate: isFixed ? '–' : spell.money(line.rate),
    amount: spell.money(line.amount),
  };
}

function termsOf({ issueDate, dueDate }: NumberedFacts): string {
  const days = daysBetween(issueDate, dueDate);
  if (days <= 0) return 'Payment is due on receipt.';
  return `Payment is due within ${counted(days, 'day')}.`;
}

function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '');
}

/** A line such as "IBAN: DE02…" is set in two columns. */
function labelled(line: string) {
  const [, label = '', value = line] = /^([^:]{1,20}):\s+(.+)$/.exec(line) ?? [];
  return { label, value };
}
