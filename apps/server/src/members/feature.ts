import type { Feature } from '../feature.ts';
import { memberPolicies } from './policies.ts';

export const members: Feature = { policies: memberPolicies };
