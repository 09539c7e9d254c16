import { rowsOf, syncAll } from '../test-device.ts';

/** The lengths of the sessions that the device shows, in the order of their starts. */
export async function durationsOn(device) {
  const sessions = await rowsOf(device, 'sessions');
  return sessions
    .sort((a, b) => a.start.localeCompare(b.start))
    .map(({ durationSec }) => durationSec);
}

export async function durationsEverywhere(...devices) {
  await syncAll(...devices);
  return Promise.all(devices.map(durationsOn));
}
