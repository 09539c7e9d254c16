import Big from 'big.js';

import type { Decimal } from './money.ts';

interface Rates {
  personRate: Decimal | null;
  projectRate: Decimal | null;
  clientRate: Decimal;
}

export function hourlyRateOf(rates: Rates): Decimal {
  return rates.personRate ?? rates.projectRate ?? rates.clientRate;
}

/** What prices one person's time on one project. With no client, nothing does. */
export interface RateTerms extends Omit<Rates, 'clientRate'> {
  client: { currency: string; defaultRate: Decimal } | null;
}

/** The seconds whose hourly price would differ. A more specific rate shields its time. */
export function repricedSec<Time extends RateTerms & { durationSec: number }>(
  unbilled: Time[],
  changeTo: (time: Time) => Partial<RateTerms>,
): number {
  return unbilled
    .filter((time) => priceOf(time) !== priceOf({ ...time, ...changeTo(time) }))
    .reduce((sum, time) => sum + time.durationSec, 0);
}

/** One spelling for each price, so that 80 and 80.00 compare as equal. */
function priceOf({ client, personRate, projectRate }: RateTerms): string | null {
  if (!client) return null;

  const rate = hourlyRateOf({ personRate, projectRate, clientRate: client.defaultRate });
  return `${client.currency} ${Big(rate).toFixed()}`;
}
