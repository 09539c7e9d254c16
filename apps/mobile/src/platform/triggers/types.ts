import type { HealthStore } from '@focus/client';

export interface BackgroundChecks {
  /** Call it as the process starts: the system may have started it only to run the check. */
  define: (check: () => Promise<void>) => void;
  /** While this is on, the system runs the check about every 15 minutes, or when it likes. */
  setWanted: (isWanted: boolean) => Promise<void>;
}

/** A browser has neither. */
export interface TriggerAdapters {
  health: HealthStore | null;
  backgroundChecks: BackgroundChecks | null;
}
