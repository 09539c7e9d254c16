import { sumMoney, type Decimal } from '../billing/money.ts';

export interface CurrencyAmount {
  currency: string;
  amount: Decimal;
}

/** Amounts are never added across currencies. */
export function sumByCurrency(amounts: CurrencyAmount[]): CurrencyAmount[] {
  const currencies = [...new Set(amounts.map(({ currency }) => currency))].sort();

  return currencies.map((currency) => ({
    currency,
    amount: sumMoney(
      amounts.filter((item) => item.currency === currency).map((item) => item.amount),
      currency,
    ),
  }));
}
