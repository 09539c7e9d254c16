import { durationFollowing, endFollowing } from '@focus/domain';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../data/use-format';
import { DayField } from '../../ui/day-field';
import { HStack, VStack } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { AS_IF_TYPED, type EntryFormState } from './use-entry-form';

/** A new start or duration moves the end, and a new end changes the duration. */
export function EntryTimeFields({ form, clock }: EntryFormState) {
  const format = useFormat();
  const [day, startTime, endTime, duration] = useWatch({
    control: form.control,
    name: ['day', 'startTime', 'endTime', 'duration'],
  });
  const end = endFollowing({ day, startTime, endTime, duration }, clock);

  function moveEnd() {
    const moved = endFollowing(form.getValues(), clock);
    if (moved) form.setValue('endTime', moved.time, AS_IF_TYPED);
  }

  function changeDuration() {
    const changed = durationFollowing(form.getValues(), clock);
    if (changed) form.setValue('duration', changed, AS_IF_TYPED);
  }

  function changeDay(chosen: string) {
    form.setValue('day', chosen, AS_IF_TYPED);
    moveEnd();
  }

  return (
    <>
      <HStack gap="md" style={styles.pair}>
        <VStack grow style={styles.day}>
          <DayField label="Date" value={day} onChange={changeDay} />
        </VStack>
        <TimeField
          form={form}
          name="duration"
          label="Duration"
          placeholder="1:30 or 90m"
          onTyped={moveEnd}
        />
      </HStack>
      <HStack gap="md" style={styles.pair}>
        <TimeField form={form} name="startTime" label="Start" onTyped={moveEnd} />
        <TimeField
          form={form}
          name="endTime"
          label="End"
          hint={end?.isOnLaterDay ? `On ${format.day(end.day)}` : undefined}
          onTyped={changeDuration}
        />
      </HStack>
    </>
  );
}

function TimeField({
  form,
  name,
  onTyped,
  ...props
}: Pick<EntryFormState, 'form'> & {
  name: 'duration' | 'startTime' | 'endTime';
  label: string;
  hint?: string;
  placeholder?: string;
  onTyped: () => void;
}) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function changeText(text: string) {
    onChange(text);
    onTyped();
  }

  // The number pads have no colon or letters. Android lacks this keyboard, and shows its full one.
  return (
    <VStack grow>
      <TextField
        {...props}
        ref={ref}
        value={value}
        onChangeText={changeText}
        error={fieldState.error?.message}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
    </VStack>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 176 }, pair: { alignItems: 'flex-start' } });
