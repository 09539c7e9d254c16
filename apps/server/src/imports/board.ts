import { randomUUID } from 'node:crypto';

import { boardScope, DEFAULT_SHELF_DAYS, type Board, type ImportedBoard } from '@focus/domain';

import { invalid, notAllowed } from '../http/refusal.ts';
import { addMember } from '../members/add-member.ts';
import { roleOn } from '../members/roles.ts';
import { findRow, insertRows, updateRows } from '../sync/rows.ts';
import type { ImportContext } from './import-record.ts';
import { recallRows, rememberRows } from './ledger.ts';
import { findOrAddProjects } from './projects.ts';

const NO_TERMS = { client: null, isBillable: true, currency: null, rate: null, clientRate: null };

/** With our board's id in it, so that a board that was deleted here can be imported afresh. */
export const identityOnBoard = (boardId: string, { sourceId }: { sourceId: string }) =>
  `${boardId}\n${sourceId}`;

/** The board that a Trello board became, and the column of each of its lists. */
export async function findOrAddBoard(context: ImportContext, imported: ImportedBoard) {
  const found = await findBoard(context, imported);
  const board = found ?? (await addBoard(context, imported));
  const columnIds = await findOrAddColumns(context, board.id, imported);

  const doneColumnId = columnIds.get(imported.columns.find(({ isDone }) => isDone)?.sourceId ?? '');
  if (!found && doneColumnId) await updateRows(context, 'boards', [board], { doneColumnId });
  return { boardId: board.id, columnIds };
}

/** Owning the business does not open a board. Undefined where the board is gone. */
export async function lockBoardAsAdmin(context: ImportContext, boardId: string) {
  await context.lock([boardScope(boardId)]);

  const board = await findRow(context.db, 'boards', boardId);
  if (board && (await roleOn(context, boardId)) !== 'admin') {
    throw notAllowed('This board has been imported, and only its admins can change it.');
  }
  return board;
}

async function findBoard(context: ImportContext, { sourceId }: ImportedBoard) {
  const boardId = (await recallRows(context, 'boards', [sourceId])).get(sourceId);
  return boardId ? lockBoardAsAdmin(context, boardId) : undefined;
}

async function addBoard(context: ImportContext, { sourceId, name }: ImportedBoard): Promise<Board> {
  const { userId, workspaceId, now } = context;
  const projectIds = await findOrAddProjects(context, [{ project: name, ...NO_TERMS }]);
  const [projectId] = projectIds.values();
  if (!projectId) throw new Error('The project of an imported board was not made');

  const board = {
    id: randomUUID(),
    workspaceId,
    projectId,
    name,
    shelfDaysAhead: DEFAULT_SHELF_DAYS,
    doneColumnId: null,
    createdAt: now,
  };
  await insertRows(context, 'boards', [board]);
  await addMember(context, { boardId: board.id, userId, role: 'admin' });
  await rememberRows(context, 'boards', [{ identity: sourceId, id: board.id }]);
  return board;
}

async function findOrAddColumns(context: ImportContext, boardId: string, imported: ImportedBoard) {
  const identities = imported.columns.map((column) => identityOnBoard(boardId, column));
  if (new Set(identities).size < identities.length) throw invalid('Two lists have the same id.');

  const knownIds = await recallRows(context, 'columns', identities);

  const columns = imported.columns.map(({ sourceId, name, position }) => {
    const identity = identityOnBoard(boardId, { sourceId });
    const id = knownIds.get(identity) ?? randomUUID();
    return { sourceId, identity, id, boardId, name, position, sortRule: 'manual' as const };
  });

  const added = columns.filter(({ identity }) => !knownIds.has(identity));
  await insertRows(context, 'columns', added);
  await rememberRows(context, 'columns', added);
  return new Map(columns.map(({ sourceId, id }) => [sourceId, id]));
}
