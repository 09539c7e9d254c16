import type { Feature } from '../feature.ts';
import { triggerPolicies } from './policies.ts';
import { privacyRoute } from './privacy-route.ts';

export const triggers: Feature = { policies: triggerPolicies, routes: privacyRoute };
