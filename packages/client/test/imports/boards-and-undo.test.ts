import { describe, expect, test } from 'vitest';

import {
  addCard,
  addEntry,
  boardColumns,
  deleteBoard,
  pastImports,
  undoImport,
} from '../../src/index.ts';
import { aBoardWithCard } from '../builders.ts';
import { goOffline, goOnline, rowsOf } from '../test-device.ts';
import { worldForFile } from '../world-for-file.ts';
import { aTogglReport, aTrelloBoard, importText, onDays } from './import-files.ts';

const world = await worldForFile();

async function aDeviceThatImported(text: string) {
  const device = await world.aDevice();
  const { boardId } = await importText(device, text);
  const [{ id: importId }] = await device.read(pastImports());
  return { device, importId, boardId };
}

describe('a Trello board', () => {
  test('it becomes a board with its lists, cards and checklists', async () => {
    const { device, boardId } = await aDeviceThatImported(aTrelloBoard());

    const [ideas, done, someday] = await device.read(boardColumns(boardId));
    expect([ideas.name, done.name, someday.name]).toEqual(['Ideas', 'Done', 'Someday']);
    expect(await rowsOf(device, 'boards')).toMatchObject([{ doneColumnId: done.id }]);
    expect(await rowsOf(device, 'cards')).toMatchObject([
      { title: 'Pricing page', columnId: ideas.id, dueDate: '2027-04-26', tags: ['Design'] },
    ]);
    expect(await rowsOf(device, 'subtasks')).toMatchObject([
      { title: 'Sketch', doneAt: '2027-03-11T09:00:00.000Z' },
    ]);
  });

  test('a later export adds only its new cards, to the same board', async () => {
    const { device, boardId } = await aDeviceThatImported(aTrelloBoard());

    const outcome = await importText(device, aTrelloBoard(['Pricing page', 'Footer']));

    expect(outcome).toMatchObject({ boardId, addedCount: 1, skippedCount: 1 });
  });

  test('a board that was deleted here can be imported again', async () => {
    const { device, boardId } = await aDeviceThatImported(aTrelloBoard());
    await deleteBoard(device, boardId);

    await importText(device, aTrelloBoard());

    expect(await rowsOf(device, 'cards')).toHaveLength(1);
  });

  test('undoing it removes the board, and keeps the time recorded on its cards', async () => {
    const { device, importId, boardId } = await aDeviceThatImported(aTrelloBoard());
    const [{ projectId }] = await rowsOf(device, 'boards');
    const [{ id: cardId, title: task }] = await rowsOf(device, 'cards');
    await addEntry(device, {
      projectId,
      boardId,
      cardId,
      task,
      start: device.now(),
      durationSec: 60,
    });

    await undoImport(device, importId);

    expect(await rowsOf(device, 'boards')).toEqual([]);
    expect(await rowsOf(device, 'sessions')).toMatchObject([{ task: 'Pricing page' }]);
  });

  test('undoing it keeps a card that was added since', async () => {
    const { device, importId, boardId } = await aDeviceThatImported(aTrelloBoard());
    const [{ id: columnId }] = await device.read(boardColumns(boardId));
    await addCard(device, { boardId, columnId, title: 'Our own' });

    await undoImport(device, importId);

    expect(await rowsOf(device, 'cards')).toMatchObject([{ title: 'Our own' }]);
  });
});

describe('undoing an import of time', () => {
  const REPORT = aTogglReport([...onDays(1, 2), { User: 'Theo Brandt' }]);

  test('its entries, its people and its record are removed', async () => {
    const rows = Array(600).fill({ User: 'Theo Brandt' });
    const { device, importId } = await aDeviceThatImported(aTogglReport(rows));

    await undoImport(device, importId);

    for (const table of ['sessions', 'people', 'imports']) {
      expect(await rowsOf(device, table)).toEqual([]);
    }
  });

  test('the project and the client that it made are archived', async () => {
    const { device, importId } = await aDeviceThatImported(REPORT);

    await undoImport(device, importId);

    for (const table of ['projects', 'clients']) {
      expect(await rowsOf(device, table)).toMatchObject([
        { archivedAt: '2027-03-11T09:00:00.000Z' },
      ]);
    }
  });

  test('a project that was there before stays as it was', async () => {
    const device = await world.aDevice();
    await deleteBoard(device, (await aBoardWithCard(device, { name: 'Catalogue' })).boardId);
    await importText(device, aTogglReport([{ Client: '' }]));
    const [{ id: importId }] = await device.read(pastImports());

    await undoImport(device, importId);

    expect(await rowsOf(device, 'projects')).toMatchObject([{ archivedAt: null }]);
  });

  test('time that an offline device recorded on its project is kept', async () => {
    const { device, importId } = await aDeviceThatImported(REPORT);
    const tablet = await world.anotherDeviceOf(device);
    const [{ id: projectId }] = await rowsOf(tablet, 'projects');
    await goOffline(tablet);
    await addEntry(tablet, { projectId, task: 'Proofs', start: tablet.now(), durationSec: 60 });

    await undoImport(device, importId);

    await goOnline(tablet);
    expect(await rowsOf(tablet, 'sessions')).toMatchObject([{ task: 'Proofs' }]);
  });

  test('importing the file again brings everything back', async () => {
    const { device, importId } = await aDeviceThatImported(REPORT);
    await undoImport(device, importId);

    await importText(device, REPORT);

    expect(await rowsOf(device, 'sessions')).toHaveLength(3);
    expect(await rowsOf(device, 'projects')).toMatchObject([{ archivedAt: null }]);
    expect(await rowsOf(device, 'clients')).toMatchObject([{ archivedAt: null }]);
  });
});
