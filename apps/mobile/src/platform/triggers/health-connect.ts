import { HealthStoreLockedError, type HealthStore } from '@focus/client';
import {
  addMs,
  DAY_MS,
  toInstant,
  type HealthDataType,
  type HealthSpan,
  type HealthSpanType,
  type HealthTotalType,
  type PulseType,
} from '@focus/domain';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

const RECORD_TYPES = {
  steps: 'Steps',
  distanceKm: 'Distance',
  activeKcal: 'ActiveCaloriesBurned',
  sleep: 'SleepSession',
  workout: 'ExerciseSession',
  mindfulness: 'MindfulnessSession',
  heartRate: 'HeartRate',
  restingHeartRate: 'RestingHeartRate',
} as const satisfies Record<HealthDataType, RecordType>;

/** Health Connect has this stage, though the library has no name for it. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES: number[] = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

/**
 * Without the background permission, a read behind the lock screen or another app fails just as a
 * revoked one does. Only `getGrantedPermissions` says that access has gone.
 */
const NOT_NOW_CODES: unknown[] = ['PERMISSION_ERROR', 'SERVICE_UNAVAILABLE'];

export const healthConnect: HealthStore = {
  name: 'Health Connect',
  settingsDirections: 'In Health Connect, tap App permissions, then Focus Timer Invoicing.',

  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async hasPermission(type) {
    const granted = await connected(getGrantedPermissions);
    return granted.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPES[type],
    );
  },

  async requestPermission(type) {
    await connected(() =>
      requestPermission([
        { accessType: 'read', recordType: RECORD_TYPES[type] },
        { accessType: 'read', recordType: 'BackgroundAccessPermission' },
      ]),
    );
  },

  seemsDenied: () => Promise.resolve(false),
  openSettings: () => Promise.resolve(openHealthConnectSettings()),

  // A sum over no data comes back as 0.
  readTotal: (type, window) => connected(async () => (await sumOf(type, window)) || null),
  readSpans: (type, window) => connected(() => spansOf(type, window)),
  readPulses: (type, window) => connected(() => pulsesOf(type, window)),
};

/** Each process must initialize the library, and the system starts new ones for background checks. */
async function connected<Result>(call: () => Promise<Result>): Promise<Result> {
  try {
    await initialize();
    return await call();
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    throw NOT_NOW_CODES.includes(code) ? new HealthStoreLockedError() : error;
  }
}

/** Adding up the records would count a walk twice, once for the phone and once for the watch. */
async function sumOf(type: HealthTotalType, window: HealthSpan): Promise<number> {
  const timeRangeFilter = between(window);

  switch (type) {
    case 'steps': {
      const sum = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
      return sum.COUNT_TOTAL;
    }
    case 'distanceKm': {
      const sum = await aggregateRecord({ recordType: 'Distance', timeRangeFilter });
      return sum.DISTANCE.inKilometers;
    }
    case 'activeKcal': {
      const sum = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter });
      return sum.ACTIVE_CALORIES_TOTAL.inKilocalories;
    }
  }
}

async function spansOf(type: HealthSpanType, window: HealthSpan) {
  const intervals =
    type === 'sleep'
      ? (await readAll('SleepSession', withDayBefore(window))).flatMap(timeAsleep)
      : await readAll(RECORD_TYPES[type], withDayBefore(window));

  return intervals.map(({ startTime, endTime }) => ({
    start: instantOf(startTime),
    end: instantOf(endTime),
  }));
}

function timeAsleep({ startTime, endTime, stages = [] }: RecordResult<'SleepSession'>) {
  if (stages.length === 0) return [{ startTime, endTime }];
  return stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage));
}

async function pulsesOf(type: PulseType, window: HealthSpan) {
  const samples =
    type === 'heartRate'
      ? (await readAll('HeartRate', withDayBefore(window))).flatMap((series) => series.samples)
      : await readAll('RestingHeartRate', window);

  return samples.map(({ time, beatsPerMinute }) => ({ at: instantOf(time), bpm: beatsPerMinute }));
}

async function readAll<Type extends RecordType>(recordType: Type, window: HealthSpan) {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;

  do {
    const page = await readRecords(recordType, { timeRangeFilter: between(window), pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);

  return records;
}

/** A record is found by its start, so one that runs into the window needs an earlier one. */
const withDayBefore = ({ start, end }: HealthSpan) => ({ start: addMs(start, -DAY_MS), end });

const between = ({ start, end }: HealthSpan) =>
  ({ operator: 'between', startTime: start, endTime: end }) as const;

/** Java leaves out a fraction of zero, and instants are compared as text. */
const instantOf = (time: string) => toInstant(Date.parse(time));
