import { readTypedDecimal, type ThresholdName } from '@focus/domain';

import { useAdapters } from '../../data/app-context';
import { useFormat } from '../../data/use-format';

const INPUTS = {
  sleepHours: { label: 'Hours of sleep', inputMode: 'decimal' },
  steps: { label: 'Steps', inputMode: 'numeric' },
  distanceKm: { label: 'Distance in km', inputMode: 'decimal' },
  activeKcal: { label: 'Active calories in kcal', inputMode: 'numeric' },
  sitMin: { label: 'Minutes of sitting', inputMode: 'numeric' },
  mindfulMin: { label: 'Minutes', inputMode: 'numeric' },
  bpm: { label: 'Beats a minute', inputMode: 'numeric' },
  durationMin: { label: 'For how many minutes', inputMode: 'numeric' },
} as const satisfies Record<ThresholdName, object>;

/** How a threshold is typed: its field's label and keypad, and its text both ways. */
export function useThresholdInput(name: ThresholdName) {
  const { decimalMark } = useAdapters().locale;
  const format = useFormat();

  return {
    props: INPUTS[name],
    toText: (value: number) => format.decimal(String(value)),
    /** NaN for text that is no number, which every threshold's schema refuses. */
    toNumber: (text: string) => Number(readTypedDecimal(text, decimalMark)),
  };
}
