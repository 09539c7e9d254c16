import type { Feature } from '../feature.ts';
import { triggerPolicies } from './policies.ts';

export const triggers: Feature = { policies: triggerPolicies };
