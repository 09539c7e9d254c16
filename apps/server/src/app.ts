import type { Dependencies } from './dependencies.ts';
import { features } from './features.ts';
import { createHttpApp } from './http/create-http-app.ts';
import { healthRoute } from './http/health-route.ts';
import { serveWebClient } from './http/web-client.ts';
import { closeServices, openServices } from './services.ts';
import { syncRoutes } from './sync/routes.ts';

/** Migrates the database and starts the jobs. The caller makes the app listen. */
export async function buildApp(dependencies: Dependencies) {
  const services = await openServices(dependencies);
  const app = await createHttpApp(dependencies);
  app.addHook('onClose', () => closeServices(services));

  healthRoute(app, services);
  await syncRoutes(app, services, features);
  for (const feature of features) {
    await feature.routes?.(app, services);
    for (const job of feature.jobs ?? []) await services.jobs.work(job, services);
  }
  await serveWebClient(app);

  return { app, services };
}
