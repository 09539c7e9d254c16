import type {
  HealthDataType,
  HealthSpan,
  HealthSpanType,
  HealthTotalType,
  Pulse,
  PulseType,
} from '@focus/domain';

/** The phone's health data. It can only be read. */
export interface HealthStore {
  /** What the user knows it as. */
  name: string;
  /** Where to find this app's permissions, once `openSettings` has led there. */
  settingsDirections: string;
  isAvailable: () => Promise<boolean>;
  /** Reads no data. On iOS it is true once the user has been asked, whatever they answered. */
  hasPermission: (type: HealthDataType) => Promise<boolean>;
  requestPermission: (type: HealthDataType) => Promise<void>;
  /** iOS hides a denial behind an empty store, so this is true there until there is any data. */
  seemsDenied: (type: HealthDataType) => Promise<boolean>;
  openSettings: () => Promise<void>;

  /** Counts once what a phone and a watch both recorded. Null where there is no data. */
  readTotal: (type: HealthTotalType, window: HealthSpan) => Promise<number | null>;
  /** At least those that touch the window. They may overlap. Sleep is the time spent asleep. */
  readSpans: (type: HealthSpanType, window: HealthSpan) => Promise<HealthSpan[]>;
  /** At least those in the window. */
  readPulses: (type: PulseType, window: HealthSpan) => Promise<Pulse[]>;
}

/** The store cannot be read just now, as on a locked phone. The next check tries again. */
export class HealthStoreLockedError extends Error {
  override name = 'HealthStoreLockedError';
}

/** A health library's error may quote a reading, so none gets past this to a log or a report. */
export function withPrivateErrors(store: HealthStore): HealthStore {
  function guard<Args extends unknown[], Result>(
    task: string,
    call: (...args: Args) => Promise<Result>,
  ) {
    return async (...args: Args) => {
      try {
        return await call(...args);
      } catch (error) {
        if (error instanceof HealthStoreLockedError) throw new HealthStoreLockedError();
        throw new Error(`${store.name} failed to ${task}`);
      }
    };
  }

  return {
    name: store.name,
    settingsDirections: store.settingsDirections,
    isAvailable: guard('start', store.isAvailable),
    hasPermission: guard('check a permission', store.hasPermission),
    requestPermission: guard('ask for a permission', store.requestPermission),
    seemsDenied: guard('look for data', store.seemsDenied),
    openSettings: guard('open its settings', store.openSettings),
    readTotal: guard('read a total', store.readTotal),
    readSpans: guard('read spans', store.readSpans),
    readPulses: guard('read samples', store.readPulses),
  };
}
