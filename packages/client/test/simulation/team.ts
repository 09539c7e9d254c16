import { anEmail } from '@focus/server/test/addresses';
import { hours } from '@focus/server/test/test-clock';

import { addCard } from '../../src/index.ts';
import { aBusiness } from '../invoices/builders.ts';
import { accountOf } from '../test-device.ts';
import { createBadLine } from './bad-line.ts';

/** A phone outlives the restarts of its `device`. Its clock is up to nine hours off. */
async function aPhone(world, email: string, random) {
  const line = createBadLine(random.branch('line'));
  const phone = { email, line, clockErrorMs: random.between(-hours(9), hours(9)) };

  const device = await world.aDevice({
    email,
    fetch: line.fetch,
    openSocket: line.openSocket,
    newId: random.branch('ids').id,
    clock: { now: () => world.server.clock.now() + phone.clockErrorMs },
  });
  return Object.assign(phone, { device, userId: accountOf(device).userId });
}

/** Mara owns a business, and Theo is on its board. One of them has two phones. Ines is not yet invited. */
export async function aTeam(world, random) {
  async function phonesOf(name: string, count: number) {
    const email = anEmail(name);
    const phones = [];
    while (phones.length < count) {
      phones.push(await aPhone(world, email, random.branch(`${name} ${phones.length}`)));
    }
    return phones;
  }

  const withTwo = random.pick(['mara', 'theo']);
  const people = await Promise.all(
    ['mara', 'theo', 'ines'].map((name) => phonesOf(name, name === withTwo ? 2 : 1)),
  );
  const [[mara], [theo]] = people;
  const phones = people.flat();

  const { boardId, columnIds } = await aBusiness(mara.device);
  await addCard(mara.device, { boardId, columnId: columnIds[0], title: 'Search page' });
  await mara.device.sync.now();
  await world.server.addMember({ boardId, userId: theo.userId });
  await Promise.all(phones.map(({ device }) => device.sync.now()));

  return phones;
}
