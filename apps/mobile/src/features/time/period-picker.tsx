import { addDays, rangePresets, type DayRange } from '@focus/domain';
import { useState } from 'react';

import { useAdapters } from '../../data/app-context';
import { useToday } from '../../data/use-now';
import { DayRangeSheet } from '../../ui/day-field';
import { Segmented } from '../../ui/segmented';
import { Shortcuts } from '../../ui/shortcuts';

/** A preset is kept by name, so that it moves on at midnight. */
export type Period = 'today' | 'thisWeek' | 'lastMonth' | DayRange;

const OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'custom', label: 'Custom' },
] as const;

export function useRangeOf(period: Period): DayRange {
  const presets = rangePresets(useToday(), useAdapters().locale.firstWeekday);
  return typeof period === 'string' ? presets[period] : period;
}

export function PeriodPicker({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}) {
  const { firstWeekday } = useAdapters().locale;
  const today = useToday();
  const range = useRangeOf(value);
  const [isPicking, setIsPicking] = useState(false);

  const shortcuts = [
    { label: 'Yesterday', value: rangePresets(addDays(today, -1), firstWeekday).today },
    { label: 'Last week', value: rangePresets(addDays(today, -7), firstWeekday).thisWeek },
    { label: 'This month', value: rangePresets(today, firstWeekday).thisMonth },
  ];

  function takeShortcut(days: DayRange) {
    setIsPicking(false);
    onChange(days);
  }

  return (
    <>
      <Segmented
        label="Period"
        options={OPTIONS}
        value={typeof value === 'string' ? value : 'custom'}
        onChange={(chosen) => (chosen === 'custom' ? setIsPicking(true) : onChange(chosen))}
      />
      {isPicking && (
        <DayRangeSheet
          title="Custom range"
          value={range}
          onChoose={onChange}
          onClose={() => setIsPicking(false)}
        >
          <Shortcuts options={shortcuts} onChoose={takeShortcut} />
        </DayRangeSheet>
      )}
    </>
  );
}
