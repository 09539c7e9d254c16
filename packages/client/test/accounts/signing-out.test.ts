import { anEmail, latestCode } from '@focus/server/test/addresses';
import { describe, expect, test } from 'vitest';

import { changeCount, createBoard, signInWithCode, signOut } from '../../src/index.ts';
import { accountOf, goOffline, rowsOf, signInAs } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { signOutFromAfar } from './builders.ts';

const world = await worldForFile();

const boardNames = async (device) => (await rowsOf(device, 'boards')).map(({ name }) => name);

describe('signing out', () => {
  test('the next person sees nothing of the last', async () => {
    const phone = await world.aDevice();
    await createBoard(phone, { name: 'Storefront' });

    await signOut(phone);
    await signInAs(phone, world.server, anEmail('theo'));

    expect(await boardNames(phone)).toEqual([]);
    expect(await rowsOf(phone, 'outbox')).toEqual([]);
  });

  test('offline, the device still forgets its token and its data', async () => {
    const phone = await world.aDevice();
    await goOffline(phone);

    await signOut(phone);

    expect(await phone.adapters.tokenStore.read()).toBeUndefined();
    expect(await rowsOf(phone, 'users')).toEqual([]);
  });
});

describe('a device that was signed out from another', () => {
  async function aReadOnlyPhone() {
    const phone = await world.aDevice();
    await goOffline(phone);
    await createBoard(phone, { name: 'Unsent' });
    return { phone, laptop: await signOutFromAfar(world, phone) };
  }

  test('it refuses changes', async () => {
    const { phone } = await aReadOnlyPhone();

    await expect(createBoard(phone, { name: 'More' })).rejects.toThrow('Sign in again');
  });

  test('its queue goes up once the same person signs in, even after a restart', async () => {
    const { phone, laptop } = await aReadOnlyPhone();

    await signInAs(await world.restart(phone), world.server, accountOf(phone).email);

    await laptop.sync.now();
    expect(await boardNames(laptop)).toEqual(['Unsent']);
  });

  test("another person's sign-in is held back, and the queue stays", async () => {
    const { phone } = await aReadOnlyPhone();

    await expect(signInAs(phone, world.server, anEmail('theo'))).rejects.toMatchObject({
      code: 'otherPerson',
    });

    expect(await phone.read(changeCount('unsent'))).toBe(1);
  });

  test('once that person agrees, the same code signs them in to an empty device', async () => {
    const { phone } = await aReadOnlyPhone();
    const email = anEmail('theo');
    await expect(signInAs(phone, world.server, email)).rejects.toThrow();
    const code = await latestCode(world.server, email);

    await signInWithCode(phone, { email, code }, { mayDiscardUnsent: true });

    await phone.sync.now();
    expect(await rowsOf(phone, 'users')).toMatchObject([{ email }]);
    expect(await boardNames(phone)).toEqual([]);
  });
});
