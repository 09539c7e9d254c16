import { hours, minutes } from '@focus/server/test/test-clock';
import { expect, test } from 'vitest';

import { cardById, editCard } from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, goOnline, rowsOf, syncAll } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const { server, aDevice, anotherDeviceOf, advance } = await worldForFile();

async function twoDevicesWithCard() {
  const phone = await aDevice();
  const { cardId } = await aBoardWithCard(phone);
  await phone.sync.now();
  return { phone, web: await anotherDeviceOf(phone), cardId };
}

test('a rename and a stale priority change both survive', async () => {
  const { phone, web, cardId } = await twoDevicesWithCard();
  await goOffline(phone);
  await editCard(web, cardId, { title: 'Renamed' });
  await editCard(phone, cardId, { priority: 3 });

  await goOnline(phone);
  await syncAll(web, phone);

  expect(await phone.read(cardById(cardId))).toMatchObject({ title: 'Renamed', priority: 3 });
  expect(await web.read(cardById(cardId))).toMatchObject({ title: 'Renamed', priority: 3 });
});

test("the server's echo of an edit makes no query run again", async () => {
  const { phone, cardId } = await twoDevicesWithCard();
  await goOffline(phone);
  await editCard(phone, cardId, { title: 'Renamed', tags: ['design'] });
  const rewritten = [];
  phone.store.onWritten(({ rows }) => rewritten.push(...rows));

  await goOnline(phone);

  expect(rewritten).toEqual([]);
});

test('tags added on two devices both survive', async () => {
  const { phone, web, cardId } = await twoDevicesWithCard();
  await goOffline(phone);
  await editCard(phone, cardId, { tags: ['design'] });
  await editCard(web, cardId, { tags: ['payments'] });
  await web.sync.now();

  await goOnline(phone);

  expect((await phone.read(cardById(cardId))).tags).toEqual(['payments', 'design']);
});

test('a device whose edit lost ends up showing the winner', async () => {
  const { phone, web, cardId } = await twoDevicesWithCard();
  await goOffline(phone);
  await editCard(phone, cardId, { title: 'Earlier' });
  await advance(minutes(1));
  await editCard(web, cardId, { title: 'Later' });
  await web.sync.now();

  await goOnline(phone);

  expect((await phone.read(cardById(cardId))).title).toBe('Later');
});

test('an edit reaches another device over the socket, with no pull', async () => {
  const { phone, web, cardId } = await twoDevicesWithCard();
  const titleOnWeb = async () => (await web.read(cardById(cardId))).title;
  await editCard(phone, cardId, { title: 'Socket is open' });
  await expect.poll(titleOnWeb).toBe('Socket is open');
  await web.sync.now();
  web.adapters.network.requests.length = 0;

  await editCard(phone, cardId, { title: 'Live' });

  await expect.poll(titleOnWeb).toBe('Live');
  expect(web.adapters.network.requests).toEqual([]);
});

test('nothing stays laid over once the device has caught up', async () => {
  const { phone, cardId } = await twoDevicesWithCard();
  await editCard(phone, cardId, { title: 'Renamed' });

  await phone.sync.now();

  expect([
    ...(await rowsOf(phone, 'pending_writes')),
    ...(await rowsOf(phone, 'server_rows')),
  ]).toEqual([]);
});

test("a device whose clock is hours off uses the server's time", async () => {
  const phone = await aDevice({ clock: { now: () => server.clock.now() - hours(5) } });

  expect(phone.now()).toBe('2027-03-11T09:00:00.000Z');
});

test('setting the clock back does not make an edit lose to an older one', async () => {
  let errorMs = 0;
  const phone = await aDevice({ clock: { now: () => server.clock.now() + errorMs } });
  const { cardId } = await aBoardWithCard(phone);
  await editCard(phone, cardId, { title: 'First' });
  await goOffline(phone);
  errorMs = -hours(1);
  await editCard(phone, cardId, { title: 'Second' });

  await goOnline(phone);

  expect((await phone.read(cardById(cardId))).title).toBe('Second');
});
