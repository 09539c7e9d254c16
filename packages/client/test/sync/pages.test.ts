import { boardScope } from '@focus/domain';
import { expect, test } from 'vitest';

import { editBoard, editCard } from '../../src/index.ts';
import { applyPage } from '../../src/sync/apply-page.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';

const { aDevice, anotherDeviceOf } = await worldForFile();

test('a live page that follows a lost one does not make the device skip the lost rows', async () => {
  const phone = await aDevice();
  const { boardId, cardId } = await aBoardWithCard(phone);
  await goOffline(phone);
  const laptop = await anotherDeviceOf(phone);
  await editCard(laptop, cardId, { title: 'Lost on the way' });
  await editBoard(laptop, boardId, { name: 'Arrived' });
  await laptop.sync.now();
  const { scope, version } = (await rowsOf(phone, 'cursors')).find(
    (cursor) => cursor.scope === boardScope(boardId),
  );
  const page = {
    scope,
    from: version + 1,
    to: version + 2,
    hasMore: false,
    rows: {},
    tombstones: [],
  };

  await phone.store.write((tx) => applyPage(tx, page));
  await goOnline(phone);

  expect(await rowsOf(phone, 'cards')).toMatchObject([{ title: 'Lost on the way' }]);
});
