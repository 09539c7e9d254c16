import type { Instant } from '@focus/domain';

export interface TimerServerTables {
  /** When each active run next changes by itself, and must be settled again. */
  run_deadlines: { runId: string; userId: string; at: Instant };
}
