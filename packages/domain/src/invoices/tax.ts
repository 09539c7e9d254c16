import type { Decimal } from '../billing/money.ts';
import type { DraftContent } from './records.ts';

export type InvoiceTax = Pick<DraftContent, 'taxKind' | 'taxPct' | 'taxReason'>;

export const USUAL_TAX_REASONS = {
  zeroRated: 'Zero-rated supply: tax is charged at 0%.',
  exempt: 'This supply is exempt from tax.',
  reverseCharge: 'Reverse charge: the customer accounts for the tax.',
  outOfScope: 'This supply is outside the scope of tax.',
};

export function chargedTaxPct({ taxKind, taxPct }: Omit<InvoiceTax, 'taxReason'>): Decimal {
  return taxKind === 'standard' ? taxPct : '0';
}

/** The sentence that says why no tax is charged. Empty for standard tax. */
export function printedTaxReason({ taxKind, taxReason }: InvoiceTax): string {
  return taxKind === 'standard' ? '' : taxReason.trim() || USUAL_TAX_REASONS[taxKind];
}
