import { data as isoCurrencies } from 'currency-codes';

import { SelectField } from '../../ui/select-field';

/** ISO 4217 also has codes for metals, bond units and testing, in which nobody invoices. */
const NOT_MONEY = /^X(?:AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

const CURRENCIES = isoCurrencies
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

export function CurrencyField({
  value,
  onChange,
}: {
  value: string;
  onChange: (currency: string) => unknown;
}) {
  // The device or an import can name a currency that is newer or older than the list.
  const chosen = CURRENCIES.find((choice) => choice.value === value) ?? { value, label: value };
  const choices = [chosen, ...CURRENCIES.filter((choice) => choice !== chosen)];

  return <SelectField label="Currency" choices={choices} value={value} onChange={onChange} />;
}
