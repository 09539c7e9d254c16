import type { Feature } from '../feature.ts';
import { timePolicies } from './policies.ts';

export const time: Feature = { policies: timePolicies };
