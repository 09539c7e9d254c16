import type { HealthStore } from '@focus/client';
import {
  addMs,
  DAY_MS,
  HEALTH_DATA_TYPES,
  MINUTE_MS,
  toInstant,
  type HealthDataType,
  type Instant,
} from '@focus/domain';

export const USUAL_RESTING_BPM = 60;

/** Spans are in minutes. A type that is left out has no data. */
export type FakeReadings = Partial<Record<HealthDataType | 'stillMin', number>>;

export interface FakeHealthStore extends HealthStore {
  /** Replaces all data. Spans end at that instant, and the totals were reached `stillMin` earlier. */
  record: (readings: FakeReadings, at: Instant) => void;
  revokeAll: () => void;
}

/** It starts with every permission, or each reload would turn the triggers off. */
export function createFakeHealthStore(): FakeHealthStore {
  const permitted = new Set<HealthDataType>(Object.values(HEALTH_DATA_TYPES));
  let readings: FakeReadings = {};
  let recordedAt = toInstant(0);

  return {
    record(newReadings, at) {
      readings = newReadings;
      recordedAt = at;
    },
    revokeAll: () => permitted.clear(),

    name: 'Fake Health',
    settingsDirections: 'The flask at the edge of the screen opens its controls.',
    isAvailable: () => Promise.resolve(true),
    hasPermission: (type) => Promise.resolve(permitted.has(type)),
    requestPermission: (type) => Promise.resolve(void permitted.add(type)),
    seemsDenied: () => Promise.resolve(false),
    openSettings: () => Promise.resolve(),

    readTotal(type, { start, end }) {
      const movedAt = addMs(recordedAt, -(readings.stillMin ?? 0) * MINUTE_MS);
      const isInWindow = movedAt > start && movedAt <= end;
      return Promise.resolve(isInWindow ? (readings[type] ?? null) : null);
    },

    readSpans(type) {
      const minutes = readings[type];
      if (minutes === undefined) return Promise.resolve([]);
      return Promise.resolve([{ start: addMs(recordedAt, -minutes * MINUTE_MS), end: recordedAt }]);
    },

    readPulses(type, { start, end }) {
      const bpm = readings[type];
      if (bpm === undefined) return Promise.resolve([]);

      const yesterday = { at: addMs(end, -DAY_MS), bpm: USUAL_RESTING_BPM };
      const earlier = type === 'heartRate' ? { at: start, bpm } : yesterday;
      return Promise.resolve([earlier, { at: end, bpm }]);
    },
  };
}
