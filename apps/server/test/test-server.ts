import { createRecordingPushSender } from '../dev/recording-push-sender.ts';
import { buildApp } from '../src/app.ts';
import { readConfig } from '../src/config.ts';
import { createDependencies } from '../src/dependencies.ts';
import { features } from '../src/features.ts';
import { addMember } from '../src/members/add-member.ts';
import { transact } from '../src/sync/transaction.ts';
import { prepareSurroundings } from './surroundings.ts';
import { createTestClock } from './test-clock.ts';

/** The real app on a new database, with a clock that tests move and an inbox that they read. */
export async function startTestServer({ clock = createTestClock(), settings = {} } = {}) {
  const { inbox, ...surroundings } = await prepareSurroundings(settings);
  const config = readConfig(surroundings.settings);
  const pushSender = createRecordingPushSender();
  const dependencies = { ...createDependencies(config), clock, pushSender };
  const { app, services } = await buildApp(dependencies);
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  async function runScheduledJobs() {
    for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
      if (job.cron) await job.run(services, {}, { isLast: true });
    }
  }

  return {
    url,
    settings: surroundings.settings,
    app,
    dependencies,
    services,
    clock,
    inbox,
    pushSender,
    mailsTo: inbox.mailsTo,
    runScheduledJobs,

    /** Moves the clock, and runs the jobs that would have run meanwhile. */
    async advance(durationMs: number) {
      clock.set(clock.now() + durationMs);
      await runScheduledJobs();
    },

    /** Seats someone on a board without the invitation, for tests that are about something else. */
    addMember: ({ boardId, userId, role = 'member' }) =>
      transact(services, [], (tx) => addMember(tx, { boardId, userId, role })),

    async close() {
      await app.close();
      await surroundings.remove();
    },
  };
}
