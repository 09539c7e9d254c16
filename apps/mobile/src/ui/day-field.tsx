import { DayRange, problemWith, type Day } from '@focus/domain';
import CalendarGlyph from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { useFormat } from '../data/use-format';
import { Button } from './button';
import { Calendar } from './calendar';
import type { FieldProps } from './field';
import { PickerField } from './select-field';
import { Sheet } from './sheet';

/** Picks a day, and then closes. Shortcuts such as "Tomorrow" go in as children. */
export function DaySheet({
  title,
  value,
  onChoose,
  onClose,
  children,
}: {
  title: string;
  value: Day | null;
  onChoose: (day: Day) => unknown;
  onClose: () => void;
  children?: ReactNode;
}) {
  function choose(day: Day) {
    onClose();
    onChoose(day);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <Calendar value={value} onChange={choose} />
    </Sheet>
  );
}

export function DayField({
  value,
  onChange,
  ...field
}: FieldProps & { value: Day | null; onChange: (day: Day) => unknown; disabled?: boolean }) {
  const format = useFormat();

  return (
    <PickerField
      {...field}
      icon={CalendarGlyph}
      text={value ? format.day(value, 'withYear') : undefined}
      renderSheet={(close) => (
        <DaySheet title={field.label} value={value} onChoose={onChange} onClose={close} />
      )}
    />
  );
}

/** Picks a valid range, and then closes. */
export function DayRangeSheet({
  title,
  value,
  onChoose,
  onClose,
  children,
}: {
  title: string;
  value: DayRange;
  onChoose: (range: DayRange) => unknown;
  onClose: () => void;
  children?: ReactNode;
}) {
  const [range, setRange] = useState(value);
  const problem = problemWith(DayRange, range);

  function apply() {
    onClose();
    onChoose(range);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Apply" disabled={problem !== undefined} onPress={apply} />}
    >
      {children}
      <DayField label="From" value={range.from} onChange={(from) => setRange({ ...range, from })} />
      <DayField
        label="To"
        value={range.to}
        onChange={(to) => setRange({ ...range, to })}
        error={problem}
      />
    </Sheet>
  );
}
