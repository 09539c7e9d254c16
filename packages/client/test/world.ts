import { anEmail } from '@focus/server/test/addresses';

import { openDevice } from '../src/index.ts';
import { aBoardWithCard } from './builders.ts';
import { accountOf, createTestAdapters, signInAs } from './test-device.ts';

/** A server and the devices that talk to it. Screen tests use it too. */
export function createWorld(server) {
  const devices = new Set();

  async function open(adapters) {
    const device = await openDevice(adapters);
    devices.add(device);
    return device;
  }

  /** A signed-in device: of a new person with this name, or of the one with this address. */
  async function aDevice({ name = 'mara', email = anEmail(name), ...overrides } = {}) {
    const device = await open(createTestAdapters(server, overrides));
    await signInAs(device, server, email);
    return device;
  }

  /** The device of a new person who has been put on the owner's board. */
  async function aTeammate(owner, boardId: string, { name = 'theo', role = 'member' } = {}) {
    const teammate = await aDevice({ name });
    await owner.sync.now();
    await server.addMember({ boardId, userId: accountOf(teammate).userId, role });
    await Promise.all([owner.sync.now(), teammate.sync.now()]);
    return teammate;
  }

  return {
    server,
    devices,
    open,
    aDevice,
    anotherDeviceOf: (device, overrides = {}) =>
      aDevice({ email: accountOf(device).email, ...overrides }),

    aTeammate,

    /** Mara's board with one card, and Theo on it. */
    async aTeam(role = 'member') {
      const mara = await aDevice();
      const board = await aBoardWithCard(mara);
      return { mara, theo: await aTeammate(mara, board.boardId, { role }), ...board };
    },

    /** Ends the app's process and starts it again on the same storage. */
    async restart(device) {
      devices.delete(device);
      await device.close();
      return open(device.adapters);
    },

    /** Time passes for the server, and every device notices. */
    async advance(durationMs: number) {
      await server.advance(durationMs);
      for (const device of devices) await device.wake();
    },

    /** Call after each test. It fails the test if a device reported an unexpected error. */
    async closeDevices() {
      const closing = [...devices];
      devices.clear();
      for (const device of closing) await device.close();

      const [error] = closing.flatMap((device) => device.adapters.reportedErrors);
      if (error) throw error;
    },
  };
}
