import type { Day } from '@focus/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import DatePicker, { type DateType } from 'react-native-ui-datepicker';

import { useAdapters } from '../data/app-context';
import { useToday } from '../data/use-now';
import { Icon } from './icon';
import { makeStyles } from './theme';
import { radius, TOUCH_TARGET, typeScale } from './tokens';

const ARROWS = { IconPrev: <Icon glyph={ChevronLeft} />, IconNext: <Icon glyph={ChevronRight} /> };

export function Calendar({
  value,
  onChange,
}: {
  value: Day | null;
  onChange: (day: Day) => unknown;
}) {
  const { locale } = useAdapters();
  const [year, month] = useToday().split('-').map(Number);
  const monthOfToday = value ? {} : { year, month: (month ?? 1) - 1 };

  return (
    <DatePicker
      mode="single"
      date={value ?? undefined}
      {...monthOfToday}
      onChange={({ date }) => void onChange(dayPicked(date))}
      locale={locale.tag.split('-')[0]}
      firstDayOfWeek={locale.firstWeekday}
      components={ARROWS}
      styles={useStyles()}
    />
  );
}

/** The picker gives a moment of the picked day in the device's own time zone. */
function dayPicked(picked: DateType): Day {
  const date = new Date(picked?.valueOf() ?? NaN);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

const useStyles = makeStyles((colors) => {
  const label = { color: colors.text, fontSize: typeScale.body.fontSize };
  const heading = { ...typeScale.headline, color: colors.text };
  const chosen = { backgroundColor: colors.accent, borderRadius: radius.control };
  const chosenLabel = { color: colors.onAccent, fontWeight: '600' } as const;
  const arrow = {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;

  return {
    day_label: label,
    month_label: label,
    year_label: label,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: { ...typeScale.label, color: colors.textMuted },
    today: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.control },
    selected: chosen,
    selected_month: chosen,
    selected_year: chosen,
    selected_label: chosenLabel,
    selected_month_label: chosenLabel,
    selected_year_label: chosenLabel,
    button_prev: arrow,
    button_next: arrow,
  };
});
