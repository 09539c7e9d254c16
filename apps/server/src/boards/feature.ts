import type { Feature } from '../feature.ts';
import { boardPolicies } from './policies.ts';

export const boards: Feature = { policies: boardPolicies };
