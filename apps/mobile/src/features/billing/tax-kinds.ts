import type { TaxKind } from '@focus/domain';

import type { Choice } from '../../ui/choice-sheet';

export const TAX_KIND_LABELS: Record<TaxKind, string> = {
  standard: 'Standard',
  zeroRated: 'Zero-rated',
  exempt: 'Exempt',
  reverseCharge: 'Reverse charge',
  outOfScope: 'Out of scope',
};

const kind = (value: TaxKind, detail: string) => ({ value, label: TAX_KIND_LABELS[value], detail });

export const TAX_KINDS: Choice<TaxKind>[] = [
  kind('standard', 'You add a percentage to the invoice'),
  kind('zeroRated', 'The work is taxable, at 0%'),
  kind('exempt', 'You or the work are exempt from tax'),
  kind('reverseCharge', 'The client accounts for the tax'),
  kind('outOfScope', 'Your country’s tax does not apply'),
];
