import { patchTo, SCOPE_KINDS, scopeOf, tableNames, tables } from '@focus/domain';
import { describe, expect, test } from 'vitest';

import { updateRows } from '../../src/sync/rows.ts';
import { transact } from '../../src/sync/transaction.ts';
import { creating, updating } from '../api-person.ts';
import { minutes } from '../test-clock.ts';
import { aRunOn } from '../timer/builders.ts';
import { businessForFile } from './business-for-file.ts';
import { readChart, subjectOf } from './chart.ts';
import { mustPush } from './furnish.ts';
import { ALERTS, CHANNELS, FOREIGN_IDS, TABLES } from './permissions.ts';
import { writesOn } from './writes.ts';

const business = await businessForFile();
const { server, people, rows, theirs, spareProject, undo, whoCan } = business;
const sockets = Object.values(people).map(({ socket }) => socket);

/** An accepted change must have written something, and a refused one nothing. */
const whoCanPush = (writes) =>
  whoCan(async (person) => {
    const { status, body } = await person.pushAll([person.aChange(writes)]);
    const isAccepted = body.results?.[0].status === 'accepted';

    expect(status).toBe(person === people.signedOut ? 401 : 200);
    expect(await undo()).toBe(isAccepted);
    return isAccepted;
  });

const isIn = (page, table, { id }) => page?.rows[table]?.some((row) => row.id === id);

/** Whose socket gets such a message once `cause` has run. */
async function whoHears(cause, isTheMessage) {
  for (const socket of sockets) await socket.catchUp().then(() => socket.messages.splice(0));
  const hasHeard = ({ messages }) => messages.some((text) => isTheMessage(JSON.parse(text)));

  await cause();
  await expect.poll(() => sockets.some(hasHeard)).toBe(true);
  await undo();

  return whoCan(({ socket }) => socket.catchUp().then(() => hasHeard(socket)));
}

/** All that each person can fetch. The ZIP stores its files as they are, so it can be searched. */
const fetched = new Map();
for (const person of Object.values(people)) {
  const zip = await person.request('POST', '/api/account/export');
  fetched.set(person, { pages: (await person.pull()).pages ?? [], zip: await zip.text() });
  await undo();
}

describe.each(readChart(TABLES))('%s', (name, read, create, update, remove) => {
  const table = subjectOf(name);
  const row = rows[name];

  test(`read by pull: ${read}`, async () => {
    const pulls = (person) => fetched.get(person).pages.some((page) => isIn(page, table, row));

    expect(await whoCan(pulls)).toBe(read);
  });

  test(`read in an export: ${read}`, async () => {
    const fileOf = (person) => fetched.get(person).zip.split(`data/${table}.json`)[1];
    const exports = (person) => fileOf(person)?.split('\n]')[0].includes(`"id":"${row.id}"`);

    expect(await whoCan(exports)).toBe(read);
  });

  test.each(Object.entries({ create, update, delete: remove }))(
    '%s: %s',
    async (operation, cell) => {
      expect(await whoCanPush(writesOn(business, name)[operation])).toBe(cell);
    },
  );
});

describe.each(readChart(FOREIGN_IDS))(
  '%s from another business',
  (path, source, create, update) => {
    const [table, field] = path.split('.');
    const [sourceTable, sourceField] = source.split('.');
    const id = theirs[sourceTable][sourceField];
    const row = { ...rows[table], [field]: tables[table].sets.includes(field) ? [id] : id };

    test(`create: ${create}`, async () => {
      expect(await whoCanPush(writesOn(business, table, row).create)).toBe(create);
    });

    test(`update: ${update}`, async () => {
      const { fields, setEdits } = patchTo(table, rows[table], row);

      expect(await whoCanPush([updating(table, rows[table], fields, setEdits)])).toBe(update);
    });
  },
);

test('only an admin who is also an owner chooses a board’s project', async () => {
  const write = updating('boards', rows.boards, { projectId: spareProject.id });

  expect(await whoCanPush([write])).toBe('.......O');
});

test.each(readChart(CHANNELS))('the %s channel carries %s to %s', async (_kind, name, cell) => {
  const [table, row] = [subjectOf(name), rows[name]];
  const touch = () => transact(server.services, [], (tx) => updateRows(tx, table, [row], {}));

  expect(await whoHears(touch, ({ page }) => page?.scope === scopeOf(table, row))).toBe(cell);
});

test.each(readChart(ALERTS))('the owner’s %s alert reaches %s', async (type, cell) => {
  const { owner } = people;
  const write = {
    boardChanged: updating('cards', rows.cards, { title: 'Other' }),
    timerJoined: creating('runs', aRunOn({ board: rows.boards, card: rows.cards, member: owner })),
  }[type];
  // One person's changes alert only now and then.
  server.clock.set(server.clock.now() + minutes(1));

  const cause = () => mustPush(owner, [write]);

  expect(await whoHears(cause, (message) => message.type === type)).toBe(cell);
});

describe('the charts list', () => {
  const namesIn = (chart) => new Set(readChart(chart).map(([name]) => subjectOf(name)));

  test('every synced table', () => {
    expect(namesIn(TABLES)).toEqual(new Set(tableNames));
  });

  test('every kind of channel', () => {
    expect(namesIn(CHANNELS)).toEqual(new Set(SCOPE_KINDS));
  });

  test('every reference in a table that anyone may write', () => {
    const references = readChart(TABLES)
      .filter(([, , ...writers]) => /\w/.test(writers.join()))
      .map(([name]) => subjectOf(name))
      .flatMap((table) => tables[table].fields.map((field) => `${table}.${field}`))
      .filter((path) => /(?:Ids?|By)$/.test(path) && !path.endsWith('.taxId'));

    expect(references.filter((path) => !namesIn(FOREIGN_IDS).has(path))).toEqual([]);
  });
});
