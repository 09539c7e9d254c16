import { getAllCountries, getCountry } from 'countries-and-timezones';
import { useState } from 'react';

import type { Choice } from '../../ui/choice-sheet';
import { SelectField } from '../../ui/select-field';

function countryChoices(): Choice<string | null>[] {
  const collator = new Intl.Collator('en');
  const countries = Object.values(getAllCountries())
    .sort((first, second) => collator.compare(first.name, second.name))
    .map((country) => ({ value: country.id, label: country.name }));
  return [{ value: null, label: 'Not set' }, ...countries];
}

/** A device's region need not be a country: Latin America is 419. */
export const knownCountry = (region: string | null) => getCountry(region ?? '')?.id ?? null;

export function CountryField(props: {
  value: string | null;
  onChange: (country: string | null) => unknown;
  hint?: string;
}) {
  const [choices] = useState(countryChoices);
  return <SelectField label="Country" choices={choices} {...props} />;
}
