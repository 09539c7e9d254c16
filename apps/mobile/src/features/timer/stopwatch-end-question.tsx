import { endStopwatch, overrunStopwatch } from '@focus/client';
import {
  Day,
  dayOf,
  instantAt,
  runStateAt,
  type,
  TypedTime,
  type Instant,
  type RunLog,
} from '@focus/domain';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { useDevice, useDeviceState } from '../../data/app-context';
import { explainFailure } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { useTimeZone } from '../../data/use-now';
import { useQuery } from '../../data/use-query';
import { Button } from '../../ui/button';
import { DayField } from '../../ui/day-field';
import { FormSheet } from '../../ui/discard-guard';
import { HStack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';

const RealEnd = type({ day: Day, time: TypedTime });

/** Asks when a stopwatch that reached its limit really ended. Put off, it asks at the next start. */
export function StopwatchEndQuestion() {
  const log = useQuery(overrunStopwatch());
  // The first sync may yet bring a stop from another device.
  const isConnecting = useDeviceState(({ connection }) => connection === 'connecting');
  const [putOffRunId, setPutOffRunId] = useState<string>();
  if (!log || isConnecting || log.run.id === putOffRunId) return null;

  return <RealEndSheet key={log.run.id} log={log} onClose={() => setPutOffRunId(log.run.id)} />;
}

function RealEndSheet({ log, onClose }: { log: RunLog; onClose: () => void }) {
  const device = useDevice();
  const timeZone = useTimeZone();
  const format = useFormat();

  const { id, task, startedAt } = log.run;
  const startDay = dayOf(startedAt, timeZone);
  const form = useForm({
    resolver: standardSchemaResolver(RealEnd),
    defaultValues: { day: startDay, time: '' },
  });

  const endAt = (end: Instant) =>
    endStopwatch(device, id, end).catch((error: unknown) =>
      form.setError('time', { message: explainFailure(device, error) }),
    );
  const save = form.handleSubmit(({ day, time }) => endAt(instantAt(day, time, timeZone)));
  const keep = () => endAt(runStateAt(log, device.now()).ranUntil);

  return (
    <FormSheet
      overlay
      title="When did you finish?"
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <HStack gap="sm" wrap>
          <Button label="Keep 8 hours" variant="neutral" grow onPress={keep} />
          <Button label="Save" grow onPress={save} />
        </HStack>
      }
    >
      <Text color="textSecondary">
        {`The stopwatch on “${task}” started on ${format.day(startDay)} at ${format.time(startedAt)}, and stopped itself after 8 hours.`}
      </Text>
      <Controller
        control={form.control}
        name="day"
        render={({ field }) => (
          <DayField label="Day" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={form.control}
        name="time"
        label="Finished at"
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
    </FormSheet>
  );
}
