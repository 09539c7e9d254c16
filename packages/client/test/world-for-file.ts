import { serverForFile } from '@focus/server/test/server-for-file';
import { afterEach } from 'vitest';

import { createWorld } from './world.ts';

export async function worldForFile(serverOptions?) {
  const world = createWorld(await serverForFile(serverOptions));
  afterEach(world.closeDevices);
  return world;
}
