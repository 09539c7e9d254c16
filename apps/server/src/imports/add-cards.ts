import { randomUUID } from 'node:crypto';

import {
  positionAfter,
  type Card,
  type CardChunk,
  type CardChunkReply,
  type ImportedCard,
  type Subtask,
} from '@focus/domain';

import { invalid } from '../http/refusal.ts';
import { insertRows } from '../sync/rows.ts';
import { findOrAddBoard, identityOnBoard } from './board.ts';
import { countAdded, type ImportContext } from './import-record.ts';
import { recallRows, rememberRows } from './ledger.ts';

/** Adds the cards that are new. One that was imported before stays as it is here. */
export async function addCards(context: ImportContext, chunk: CardChunk): Promise<CardChunkReply> {
  const { boardId, columnIds } = await findOrAddBoard(context, chunk.board);

  const sent = new Map(chunk.cards.map((card) => [identityOnBoard(boardId, card), card]));
  const knownIds = await recallRows(context, 'cards', [...sent.keys()]);

  const cards: (Card & { identity: string })[] = [];
  const subtasks: Subtask[] = [];
  for (const [identity, imported] of sent) {
    if (knownIds.has(identity)) continue;

    const columnId = columnIds.get(imported.columnSourceId);
    if (!columnId) throw invalid('A card names a list that was not sent with it.');

    const card = cardOf(context, imported, { boardId, columnId });
    cards.push({ ...card, identity });
    subtasks.push(...subtasksOf(context, imported, card));
  }

  await insertRows(context, 'cards', cards);
  await insertRows(context, 'subtasks', subtasks);
  await rememberRows(context, 'cards', cards);
  await countAdded(context, cards.length);
  return { boardId, addedCount: cards.length };
}

function cardOf(
  { now }: ImportContext,
  { position, title, description, dueDate, tags }: ImportedCard,
  place: Pick<Card, 'boardId' | 'columnId'>,
): Card {
  return {
    id: randomUUID(),
    ...place,
    position,
    title,
    description,
    priority: 0,
    dueDate,
    tags,
    assigneeIds: [],
    deletedAt: null,
    createdAt: now,
  };
}

/** Trello does not say who ticked an item, so nobody is named. */
function subtasksOf({ now }: ImportContext, { subtasks }: ImportedCard, card: Card): Subtask[] {
  let position: string | null = null;

  return subtasks.map(({ title, isDone }) => {
    position = positionAfter(position);
    const done = { doneAt: isDone ? now : null, doneBy: null };
    return { id: randomUUID(), boardId: card.boardId, cardId: card.id, title, position, ...done };
  });
}
