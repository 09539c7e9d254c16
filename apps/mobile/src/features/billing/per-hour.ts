import type { Decimal } from '@focus/domain';

import type { Format } from '../../data/use-format';

export const perHour = (format: Format, rate: Decimal, currency: string) =>
  `${format.money(rate, currency)}/h`;
