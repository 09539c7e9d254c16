import { TEST_START } from '@focus/server/test/test-clock';
import { startTestServer } from '@focus/server/test/test-server';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

import { expectAgreement, rowsOnServer } from '../agreement.ts';
import { createWorld } from '../world.ts';
import { problemsIn } from './checks.ts';
import { simulate } from './simulate.ts';

const [first, last = first] = (process.env.SIMULATION_SEEDS ?? '1-8').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** A seed moves its server's clock, so seeds that run side by side need a server each. */
const serverCount = seeds.length > 20 ? 3 : 1;
const shares = Map.groupBy(seeds, (seed) => seed % serverCount);

describe.concurrent.for([...shares])('server %i', async ([, ownSeeds]) => {
  const server = await startTestServer();
  const world = createWorld(server);
  const { db, logger } = server.services;
  const serverErrors = vi.spyOn(logger, 'error');

  afterEach(world.closeDevices);
  afterAll(server.close);

  test.for(ownSeeds)(
    'seed %i loses nothing, and bills nothing twice',
    { concurrent: false },
    async (seed, { onTestFailed }) => {
      const log = [];
      onTestFailed(() => console.error([`The steps of seed ${seed}:`, ...log].join('\n')));
      server.clock.set(Date.parse(TEST_START));
      serverErrors.mockClear();

      const { phones, history } = await simulate(world, seed, log);

      const userIds = phones.map(({ userId }) => userId);
      const problems = problemsIn(history, await rowsOnServer(db, userIds));
      expect(problems, problems[0]).toEqual([]);
      await expectAgreement(db, world.devices);
      expect(serverErrors).not.toHaveBeenCalled();
    },
  );
});
