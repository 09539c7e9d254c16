import type { Feature } from '../feature.ts';
import { invitationRoutes } from './invitation-routes.ts';
import { mailInvitation } from './mail-invitation.ts';
import { memberPolicies } from './policies.ts';

export const members: Feature = {
  policies: memberPolicies,
  routes: invitationRoutes,
  jobs: [mailInvitation],
};
