import type { Feature } from '../feature.ts';
import { ownerRoutes } from './owner-routes.ts';
import { billingPolicies } from './policies.ts';

export const billing: Feature = { policies: billingPolicies, routes: ownerRoutes };
