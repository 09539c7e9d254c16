import { getAllTimezones, getCountry } from 'countries-and-timezones';
import { useState } from 'react';

import { ChoiceSheet } from './choice-sheet';
import type { FieldProps } from './field';
import { PickerField } from './select-field';

/** Zones named for a place. The database also has old spellings such as US/Pacific and Etc/GMT+5. */
const PLACE =
  /^(?:Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const labelOf = (timeZone: string) => timeZone.replaceAll('_', ' ');

/** The list is bundled, since Hermes cannot name its time zones. */
function timeZoneChoices() {
  // The library calls a zone deprecated when it shares another's rules, as Europe/Amsterdam does.
  const places = Object.values(getAllTimezones({ deprecated: true }))
    .filter((zone) => PLACE.test(zone.name))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map((zone) => ({
      value: zone.name,
      label: labelOf(zone.name),
      detail: zone.countries[0] && getCountry(zone.countries[0]).name,
    }));
  return [...places, { value: 'UTC', label: 'UTC' }];
}

interface Props extends FieldProps {
  value: string;
  onChange: (timeZone: string) => unknown;
}

export function TimeZoneField({ value, onChange, ...field }: Props) {
  return (
    <PickerField
      {...field}
      text={labelOf(value)}
      renderSheet={(close) => (
        <TimeZoneSheet label={field.label} value={value} onChange={onChange} onClose={close} />
      )}
    />
  );
}

function TimeZoneSheet({ label, value, onChange, onClose }: Props & { onClose: () => void }) {
  const [choices] = useState(timeZoneChoices);
  return (
    <ChoiceSheet
      title={label}
      choices={choices}
      value={value}
      onChoose={onChange}
      onClose={onClose}
    />
  );
}
