import {
  entriesToImport,
  fitText,
  MAX_TITLE_LENGTH,
  MINUTE_MS,
  projectIdentity,
  type CardChunk,
  type CardChunkReply,
  type EntryChunk,
  type EntryChunkReply,
  type ImportAnswers,
  type ImportReference,
  type ImportStart,
  type TimePlan,
  type TrelloExport,
  type UndoReply,
} from '@focus/domain';

import type { Device } from '../device.ts';
import { chunksOf } from './chunks.ts';
import type { ImportProgress } from './read-import-file.ts';

export interface ImportTarget extends ImportProgress {
  workspaceId: string;
  fileName: string;
}

export interface ImportOutcome {
  addedCount: number;
  /** Entries or cards that were here already, or were imported once and deleted since. */
  skippedCount: number;
  /** False after an abort. Importing the same file again goes on from there. */
  isFinished: boolean;
  nowBilledCount?: number;
  boardId?: string;
}

export async function importTime(
  device: Device,
  plan: TimePlan,
  settings: ImportTarget & ImportAnswers & Pick<EntryChunk, 'ownCurrency'>,
): Promise<ImportOutcome> {
  const terms = new Map(plan.projects.map((project) => [projectIdentity(project), project]));
  let nowBilledCount = 0;

  const outcome = await runImport(device, settings, {
    source: plan.source,
    totalCount: plan.entries.length,
    items: entriesToImport(plan.entries, settings),
    async send(importId, entries) {
      const projects = [...new Set(entries.map(projectIdentity))].flatMap(
        (identity) => terms.get(identity) ?? [],
      );
      const chunk: EntryChunk = { importId, ownCurrency: settings.ownCurrency, projects, entries };
      const reply = await command<EntryChunkReply>(device, 'entries', chunk);
      nowBilledCount += reply.nowBilledCount;
      return reply;
    },
  });
  return { ...outcome, nowBilledCount };
}

export async function importBoard(
  device: Device,
  { source, board, cards: allCards }: TrelloExport,
  target: ImportTarget,
): Promise<ImportOutcome> {
  let boardId: string | undefined;

  const outcome = await runImport(device, target, {
    source,
    totalCount: allCards.length,
    items: allCards,
    async send(importId, cards) {
      const chunk: CardChunk = { importId, board, cards };
      const reply = await command<CardChunkReply>(device, 'cards', chunk);
      boardId = reply.boardId;
      return reply;
    },
  });
  return { ...outcome, boardId };
}

/** Removes what an import added, but for time that is on an invoice. */
export async function undoImport(device: Device, importId: string) {
  // An entry that was edited here, or a card that was added, must reach the server first.
  await device.sync.now();

  let reply: UndoReply;
  do reply = await command<UndoReply>(device, 'undo', { importId });
  while (!reply.isDone);
  return { keptCount: reply.keptCount };
}

async function runImport<Item>(
  device: Device,
  { workspaceId, fileName, onProgress, signal }: ImportTarget,
  file: Pick<ImportStart, 'source' | 'totalCount'> & {
    items: Iterable<Item>;
    send: (importId: string, chunk: Item[]) => Promise<{ addedCount: number }>;
  },
): Promise<ImportOutcome> {
  const { source, totalCount } = file;

  // The server matches names against the clients and projects that it has, so it needs them all.
  await device.sync.now();
  const { importId } = await command<ImportReference>(device, 'start', {
    workspaceId,
    source,
    totalCount,
    fileName: fitText(fileName, MAX_TITLE_LENGTH) || 'Untitled',
  } satisfies ImportStart);

  const outcome = { addedCount: 0, skippedCount: 0 };
  for (const chunk of chunksOf(file.items)) {
    if (signal?.aborted) return { ...outcome, isFinished: false };

    const { addedCount } = await file.send(importId, chunk);
    outcome.addedCount += addedCount;
    outcome.skippedCount += chunk.length - addedCount;
    onProgress?.((outcome.addedCount + outcome.skippedCount) / Math.max(totalCount, 1));
  }

  await command(device, 'finish', { importId });
  return { ...outcome, isFinished: true };
}

/** Waits for the command's rows to arrive, so that no backlog builds up in front of a timer. */
async function command<Reply>(device: Device, name: string, body: object): Promise<Reply> {
  const path = `/api/imports/${name}`;
  const reply = await device.api.call<Reply>({ path, body, timeoutMs: MINUTE_MS });
  await device.sync.now();
  return reply;
}
