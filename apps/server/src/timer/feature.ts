import type { Feature } from '../feature.ts';
import { timerPolicies } from './policies.ts';
import { settleDueRuns } from './settle-run.ts';

export const timer: Feature = { policies: timerPolicies, jobs: [settleDueRuns] };
