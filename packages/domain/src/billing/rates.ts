import type { Decimal } from './money.ts';

export function hourlyRateOf(rates: {
  personRate: Decimal | null;
  projectRate: Decimal | null;
  clientRate: Decimal;
}): Decimal {
  return rates.personRate ?? rates.projectRate ?? rates.clientRate;
}
