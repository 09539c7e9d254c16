import type { Feature } from '../feature.ts';
import { accessRoutes } from './access-routes.ts';
import { accountDataRoutes } from './account-data-routes.ts';
import { eraseWorkspaceFiles } from './erase-workspace.ts';
import { forgetExpired } from './forget-expired.ts';
import { accountPolicies } from './policies.ts';
import { associationRoutes } from './relying-party.ts';
import { signInRoutes } from './sign-in-routes.ts';

export const accounts: Feature = {
  policies: accountPolicies,
  routes(app, services) {
    signInRoutes(app, services);
    accessRoutes(app, services);
    accountDataRoutes(app, services);
    associationRoutes(app, services.config);
  },
  jobs: [eraseWorkspaceFiles, forgetExpired],
};
