import type { Device } from '../device.ts';
import { tryToSync } from './try-to-sync.ts';

/** Has the server decide something about a team, and brings the result to this device. */
export async function sendCommand(device: Device, path: string, body: object): Promise<void> {
  // The server must first know the board, and have any work that the command would make late.
  await device.sync.now();
  await device.api.call({ path, body });

  // The command has worked even if this pull fails, and sync tries again by itself.
  await tryToSync(device);
}
