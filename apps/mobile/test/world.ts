import { createWorld } from '@focus/client/test/world';
import { remoteServer } from '@focus/server/test/remote-server';
import { createTestClock, TEST_START } from '@focus/server/test/test-clock';
import { cleanup } from '@testing-library/react-native';
import { toast } from 'sonner-native';

const remote = remoteServer(JSON.parse(process.env.TEST_SERVERS)[process.env.JEST_WORKER_ID - 1]);
const clock = createTestClock();

/** A request under way while one clock has moved and the other has not would mislead its device. */
async function setClocks(epochMs: number, [device, ...others] = [...world.devices]) {
  if (device) return device.adapters.network.whileQuiet(() => setClocks(epochMs, others));

  await remote.setClock(epochMs);
  clock.set(epochMs);
}

export const server = {
  ...remote,
  clock,
  async advance(durationMs: number) {
    await setClocks(clock.now() + durationMs);
    await remote.runScheduledJobs();
  },
};

export const world = createWorld(server);

/** The apps that the test has launched, which stop when it ends. */
export const launchedApps = new Set();

beforeEach(async () => {
  await setClocks(Date.parse(TEST_START));
  await remote.acceptMail();
});

afterEach(async () => {
  await cleanup();
  // Toasts are kept outside the tree, and would show in the next test.
  toast.dismiss();
  for (const app of launchedApps) await app.stop();
  launchedApps.clear();
  await world.closeDevices();
});
