import { HealthStoreLockedError } from '@focus/client';
import { NitroModules } from 'react-native-nitro-modules';

import { healthKit } from '../../src/platform/triggers/health-kit';

// The library's JavaScript runs. Each method of its Swift side is a mock, shaped by the test.
jest.mock('react-native-nitro-modules', () => {
  const swift = new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) });
  return { NitroModules: { createHybridObject: () => swift } };
});
const swift = NitroModules.createHybridObject();

const MORNING = { start: '2027-03-11T06:00:00.000Z', end: '2027-03-11T09:00:00.000Z' };

const interval = (from: string, to: string) => ({
  startDate: new Date(`2027-03-11T${from}Z`),
  endDate: new Date(`2027-03-11T${to}Z`),
});

/** Answers a sample query as the library does: a limit of zero or less is none. */
function holdSamples(query, samples) {
  query.mockImplementation(async (...args) => {
    const { limit } = args.at(-1);
    return limit > 0 ? samples.slice(0, limit) : samples;
  });
}

/** The first unit is the one that the user prefers. */
function holdSum(byUnit) {
  swift.queryStatisticsForQuantity.mockImplementation(
    async (_type, _statistics, { unit = Object.keys(byUnit)[0] }) => ({
      sumQuantity: { unit, quantity: byUnit[unit] },
      sources: [],
    }),
  );
}

beforeEach(() => jest.resetAllMocks());

test('permission is asked to read the one type, and to share none', async () => {
  await healthKit.requestPermission('workout');

  expect(swift.requestAuthorization.mock.calls).toEqual([
    [{ toRead: ['HKWorkoutTypeIdentifier'] }],
  ]);
});

test.each([
  ['has yet to be asked', 1, false],
  ['has been asked', 2, true],
])('when the user %s (status %i), having permission is %s', async (_, status, expected) => {
  swift.getRequestStatusForAuthorization.mockResolvedValue(status);

  expect(await healthKit.hasPermission('steps')).toBe(expected);
});

test.each([
  ['no sample at all', true, []],
  ['any sample', false, [{ ...interval('07:00', '07:01'), quantity: 12 }]],
])('with %s, seeming denied is %s', async (_, expected, samples) => {
  holdSamples(swift.queryQuantitySamples, samples);

  expect(await healthKit.seemsDenied('steps')).toBe(expected);
});

test('a walk that the phone and the watch both recorded counts once', async () => {
  const walk = { ...interval('07:00', '07:30'), quantity: 2600 };
  holdSamples(swift.queryQuantitySamples, [walk, walk]);
  holdSum({ count: 2600 });

  expect(await healthKit.readTotal('steps', MORNING)).toBe(2600);
  expect(swift.queryStatisticsForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    { filter: { date: interval('06:00', '09:00') }, unit: 'count' },
  );
});

test('a sum over no data is no data, not zero', async () => {
  swift.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });

  expect(await healthKit.readTotal('steps', MORNING)).toBeNull();
});

test('distance is in kilometres for someone who prefers miles', async () => {
  holdSum({ mi: 1.553, km: 2.5 });

  expect(await healthKit.readTotal('distanceKm', MORNING)).toBe(2.5);
});

test('energy is in kilocalories for someone who prefers kilojoules', async () => {
  holdSum({ kJ: 1255.2, kcal: 300 });

  expect(await healthKit.readTotal('activeKcal', MORNING)).toBe(300);
});

test('a pulse is in beats a minute', async () => {
  swift.queryQuantitySamples.mockImplementation(async (_type, { unit }) => [
    { ...interval('08:00', '08:00'), unit, quantity: unit === 'count/min' ? 90 : 1.5 },
  ]);

  expect(await healthKit.readPulses('heartRate', MORNING)).toEqual([
    { at: '2027-03-11T08:00:00.000Z', bpm: 90 },
  ]);
});

test('every pulse is read, however many there are', async () => {
  const pulse = { ...interval('08:00', '08:00'), quantity: 61 };
  holdSamples(swift.queryQuantitySamples, Array(2001).fill(pulse));

  expect(await healthKit.readPulses('heartRate', MORNING)).toHaveLength(2001);
});

test.each([
  ['workout', 'queryWorkoutSamples'],
  ['mindfulness', 'queryCategorySamples'],
])('every %s span is read, however many there are', async (type, query) => {
  holdSamples(swift[query], Array(101).fill(interval('07:00', '07:05')));

  expect(await healthKit.readSpans(type, MORNING)).toHaveLength(101);
});

test('time in bed or awake is no sleep', async () => {
  holdSamples(
    swift.queryCategorySamples,
    [0, 1, 2, 3, 4, 5].map((value) => ({ ...interval(`06:0${value}`, '07:00'), value })),
  );

  const spans = await healthKit.readSpans('sleep', MORNING);

  expect(spans.map(({ start }) => start.slice(11, 16))).toEqual([
    '06:01',
    '06:03',
    '06:04',
    '06:05',
  ]);
});

test('a read on a locked phone is put off', async () => {
  swift.queryStatisticsForQuantity.mockRejectedValue(new Error('Protected data is inaccessible'));
  swift.isProtectedDataAvailableAsync.mockResolvedValue(false);

  await expect(healthKit.readTotal('steps', MORNING)).rejects.toThrow(HealthStoreLockedError);
});

test('a failure on an unlocked phone stays a failure', async () => {
  swift.queryStatisticsForQuantity.mockRejectedValue(new Error('From iOS'));
  swift.isProtectedDataAvailableAsync.mockResolvedValue(true);

  await expect(healthKit.readTotal('steps', MORNING)).rejects.toThrow('From iOS');
});
