import type { Feature } from '../feature.ts';
import { billingPolicies } from './policies.ts';

export const billing: Feature = { policies: billingPolicies };
