import { HealthStoreLockedError, type HealthStore } from '@focus/client';
import type { HealthDataType, HealthSpan } from '@focus/domain';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

const IDENTIFIERS = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  distanceKm: 'HKQuantityTypeIdentifierDistanceWalkingRunning',
  activeKcal: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  sleep: 'HKCategoryTypeIdentifierSleepAnalysis',
  workout: 'HKWorkoutTypeIdentifier',
  mindfulness: 'HKCategoryTypeIdentifierMindfulSession',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  restingHeartRate: 'HKQuantityTypeIdentifierRestingHeartRate',
} as const satisfies Record<HealthDataType, string>;

/** Without a unit, the library answers in the one that the user prefers. */
const TOTAL_UNITS = { steps: 'count', distanceKm: 'km', activeKcal: 'kcal' } as const;

const NO_LIMIT = 0;

const ASLEEP = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

export const healthKit: HealthStore = {
  name: 'Apple Health',
  settingsDirections: 'In the Health app, tap your picture, then Apps, then Focus Timer Invoicing.',

  isAvailable: () => isHealthDataAvailableAsync(),

  async hasPermission(type) {
    const status = await getRequestStatusForAuthorization({ toRead: [IDENTIFIERS[type]] });
    return status === AuthorizationRequestStatus.unnecessary;
  },

  async requestPermission(type) {
    await requestAuthorization({ toRead: [IDENTIFIERS[type]] });
  },

  seemsDenied: (type) =>
    unlessLocked(async () => (await samplesOf(type, { limit: 1 })).length === 0),

  async openSettings() {
    await Linking.openURL('x-apple-health://');
  },

  // Adding up the samples would count a walk twice, once for the phone and once for the watch.
  readTotal: (type, window) =>
    unlessLocked(async () => {
      const options = { filter: touching(window), unit: TOTAL_UNITS[type] };
      const sum = await queryStatisticsForQuantity(IDENTIFIERS[type], ['cumulativeSum'], options);
      return sum.sumQuantity?.quantity ?? null;
    }),

  readSpans: (type, window) =>
    unlessLocked(async () => {
      const options = { filter: touching(window), limit: NO_LIMIT };
      const samples = await (type === 'sleep' ? timeAsleep(options) : samplesOf(type, options));

      return samples.map(({ startDate, endDate }) => ({
        start: startDate.toISOString(),
        end: endDate.toISOString(),
      }));
    }),

  readPulses: (type, window) =>
    unlessLocked(async () => {
      const samples = await queryQuantitySamples(IDENTIFIERS[type], {
        filter: touching(window),
        limit: NO_LIMIT,
        unit: 'count/min',
      });
      return samples.map((sample) => ({
        at: sample.startDate.toISOString(),
        bpm: sample.quantity,
      }));
    }),
};

/** A locked phone keeps its health data encrypted, and every query fails. */
async function unlessLocked<Result>(query: () => Promise<Result>): Promise<Result> {
  try {
    return await query();
  } catch (error) {
    throw (await isProtectedDataAvailableAsync()) ? error : new HealthStoreLockedError();
  }
}

const touching = ({ start, end }: HealthSpan) => ({
  date: { startDate: new Date(start), endDate: new Date(end) },
});

interface SampleOptions {
  filter?: ReturnType<typeof touching>;
  limit: number;
}

function samplesOf(
  type: HealthDataType,
  options: SampleOptions,
): Promise<readonly { startDate: Date; endDate: Date }[]> {
  switch (type) {
    case 'workout':
      return queryWorkoutSamples(options);
    case 'sleep':
    case 'mindfulness':
      return queryCategorySamples(IDENTIFIERS[type], options);
    default:
      return queryQuantitySamples(IDENTIFIERS[type], options);
  }
}

async function timeAsleep(options: SampleOptions) {
  const samples = await queryCategorySamples(IDENTIFIERS.sleep, options);
  return samples.filter((sample) => ASLEEP.includes(sample.value));
}
