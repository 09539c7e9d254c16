import { startStoppableServer } from '@focus/server/test/stoppable-server';
import { afterAll, afterEach } from 'vitest';

import { createWorld } from '../world.ts';

export async function stoppableWorldForFile(launch?) {
  const world = createWorld(await startStoppableServer(launch));
  afterEach(world.closeDevices);
  afterAll(world.server.close);
  return world;
}
