import type { Feature } from '../feature.ts';
import { accountPolicies } from './policies.ts';
import { signInRoutes } from './sign-in-routes.ts';

export const accounts: Feature = { policies: accountPolicies, routes: signInRoutes };
