import { HealthStoreLockedError } from '@focus/client';
import * as library from 'react-native-health-connect';

import { healthConnect } from '../../src/platform/triggers/health-connect';

// Replies are shaped as the library's Kotlin shapes them.
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const MORNING = { start: '2027-03-11T06:00:00.000Z', end: '2027-03-11T09:00:00.000Z' };

const javaTime = (time: string) => `2027-03-11T${time}:00Z`;
const interval = (from: string, to: string) => ({
  startTime: javaTime(from),
  endTime: javaTime(to),
});
const failure = (code: string) => Object.assign(new Error('From Android'), { code });

/** Finds records by their start and gives 1,000 a page, as Health Connect does. */
function holdRecords(recordsByType) {
  library.readRecords.mockImplementation(async (type, { timeRangeFilter, pageToken }) => {
    const found = recordsByType[type].filter(
      (record) => new Date(record.startTime ?? record.time) >= new Date(timeRangeFilter.startTime),
    );
    const from = Number(pageToken ?? 0);
    const next = from + 1000;
    return { records: found.slice(from, next), pageToken: next < found.length ? `${next}` : null };
  });
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [3, true],
  [2, false],
  [1, false],
])('with the SDK status %i, being available is %s', async (status, expected) => {
  library.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnect.isAvailable()).toBe(expected);
});

test('permission is asked to read the one type, also in the background', async () => {
  await healthConnect.requestPermission('sleep');

  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'SleepSession' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
  ]);
});

test.each([
  ['steps', true],
  ['sleep', false],
])('with steps granted, permission for %s is %s', async (type, expected) => {
  library.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);

  expect(await healthConnect.hasPermission(type)).toBe(expected);
});

test('a new process initializes the library before it reads', async () => {
  library.aggregateRecord.mockRejectedValue(failure('CLIENT_NOT_INITIALIZED'));
  library.initialize.mockImplementation(async () => {
    library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 700, dataOrigins: ['phone'] });
  });

  expect(await healthConnect.readTotal('steps', MORNING)).toBe(700);
});

test('a walk that the phone and the watch both recorded counts once', async () => {
  const walk = { ...interval('07:00', '07:30'), count: 2600 };
  holdRecords({ Steps: [walk, walk] });
  library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 2600, dataOrigins: ['phone', 'watch'] });

  expect(await healthConnect.readTotal('steps', MORNING)).toBe(2600);
  expect(library.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', startTime: MORNING.start, endTime: MORNING.end },
  });
});

test('a sum over no data is no data, not zero', async () => {
  library.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });

  expect(await healthConnect.readTotal('steps', MORNING)).toBeNull();
});

test('distance is in kilometres', async () => {
  library.aggregateRecord.mockResolvedValue({
    DISTANCE: { inMeters: 2500, inKilometers: 2.5, inMiles: 1.553 },
  });

  expect(await healthConnect.readTotal('distanceKm', MORNING)).toBe(2.5);
});

test('energy is in kilocalories', async () => {
  library.aggregateRecord.mockResolvedValue({
    ACTIVE_CALORIES_TOTAL: { inCalories: 300_000, inKilocalories: 300, inKilojoules: 1255.2 },
  });

  expect(await healthConnect.readTotal('activeKcal', MORNING)).toBe(300);
});

test('every page of records is read', async () => {
  const samples = [{ time: javaTime('08:00'), beatsPerMinute: 61 }];
  holdRecords({ HeartRate: Array(2001).fill({ ...interval('08:00', '08:01'), samples }) });

  expect(await healthConnect.readPulses('heartRate', MORNING)).toHaveLength(2001);
});

test('a heart rate series that began before the window is read', async () => {
  const samples = [{ time: javaTime('08:00'), beatsPerMinute: 61 }];
  holdRecords({ HeartRate: [{ ...interval('05:00', '08:30'), samples }] });

  expect(await healthConnect.readPulses('heartRate', MORNING)).toEqual([
    { at: '2027-03-11T08:00:00.000Z', bpm: 61 },
  ]);
});

test('a resting rate is one pulse', async () => {
  holdRecords({ RestingHeartRate: [{ time: javaTime('07:00'), beatsPerMinute: 54 }] });

  expect(await healthConnect.readPulses('restingHeartRate', MORNING)).toEqual([
    { at: '2027-03-11T07:00:00.000Z', bpm: 54 },
  ]);
});

test.each([
  ['sleep', { SleepSession: [{ ...interval('05:00', '07:00'), stages: [] }] }],
  ['workout', { ExerciseSession: [interval('05:00', '07:00')] }],
  ['mindfulness', { MindfulnessSession: [interval('05:00', '07:00')] }],
])('a %s session that began before the window is read whole', async (type, records) => {
  holdRecords(records);

  expect(await healthConnect.readSpans(type, MORNING)).toEqual([
    { start: '2027-03-11T05:00:00.000Z', end: '2027-03-11T07:00:00.000Z' },
  ]);
});

test('the stages of a night that are spent awake are no sleep', async () => {
  const stages = [
    { ...interval('00:00', '00:30'), stage: 7 },
    { ...interval('00:30', '06:30'), stage: 4 },
    { ...interval('06:30', '06:45'), stage: 1 },
    { ...interval('06:45', '07:00'), stage: 3 },
  ];
  holdRecords({ SleepSession: [{ ...interval('00:00', '07:00'), stages }] });

  expect(await healthConnect.readSpans('sleep', MORNING)).toEqual([
    { start: '2027-03-11T00:30:00.000Z', end: '2027-03-11T06:30:00.000Z' },
  ]);
});

test('a read that is refused behind the lock screen is put off', async () => {
  library.aggregateRecord.mockRejectedValue(failure('PERMISSION_ERROR'));

  await expect(healthConnect.readTotal('steps', MORNING)).rejects.toThrow(HealthStoreLockedError);
});

test('any other failure stays a failure', async () => {
  library.aggregateRecord.mockRejectedValue(failure('IO_EXCEPTION'));

  await expect(healthConnect.readTotal('steps', MORNING)).rejects.toThrow('From Android');
});
