import type { Feature } from '../feature.ts';
import { boardPolicies } from './board-policies.ts';
import { cardPolicies } from './card-policies.ts';
import { purgeTrash } from './trash.ts';

export const boards: Feature = {
  policies: { ...boardPolicies, ...cardPolicies },
  jobs: [purgeTrash],
};
