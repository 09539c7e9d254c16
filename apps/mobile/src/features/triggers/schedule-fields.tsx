import {
  onTwelveHourClock,
  problemWith,
  TriggerTime,
  TriggerWeekdays,
  TypedTime,
  withItem,
} from '@focus/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useAdapters } from '../../data/app-context';
import { Field } from '../../ui/field';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { makeStyles } from '../../ui/theme';
import { radius, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { TriggerControl } from './use-trigger-form';
import { weekdaysIn } from './weekdays';

export function TimeField({ control }: { control: TriggerControl }) {
  const { uses24Hours } = useAdapters().locale;
  const { field, fieldState } = useController({
    control,
    name: 'condition.time',
    rules: { validate: (time) => problemWith(TriggerTime, time) },
  });
  const [text, setText] = useState(() =>
    uses24Hours === false ? onTwelveHourClock(field.value) : field.value,
  );

  function change(typed: string) {
    const time = TypedTime(typed);
    setText(typed);
    field.onChange(typeof time === 'string' ? time : '');
  }

  return (
    <TextField
      label="Time"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={change}
      error={fieldState.error?.message}
    />
  );
}

export function WeekdaysField({ control }: { control: TriggerControl }) {
  const styles = useStyles();
  const { locale } = useAdapters();
  const {
    field: { value: chosen, onChange },
    fieldState,
  } = useController({
    control,
    name: 'condition.weekdays',
    rules: { validate: (weekdays) => problemWith(TriggerWeekdays, weekdays) },
  });

  return (
    <Field label="Days" error={fieldState.error?.message}>
      <HStack spread wrap role="group" aria-label="Days" style={styles.week}>
        {weekdaysIn(locale).map(({ weekday, name, shortName }) => {
          const isChosen = chosen.includes(weekday);

          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(withItem(chosen, weekday, !isChosen))}
              style={[styles.day, isChosen && styles.chosenDay]}
            >
              <Text
                variant="meta"
                weight={isChosen ? 'bold' : 'regular'}
                color={isChosen ? 'background' : 'textSecondary'}
              >
                {shortName}
              </Text>
            </Touchable>
          );
        })}
      </HStack>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { maxWidth: 400 },
  day: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  chosenDay: { backgroundColor: colors.text },
}));
