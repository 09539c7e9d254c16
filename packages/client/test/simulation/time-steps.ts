import { minutes, seconds } from '@focus/server/test/test-clock';

import {
  addEntry,
  deleteEntry,
  editEntry,
  endStopwatch,
  joinTimer,
  overrunStopwatch,
  pauseTimer,
  resumeTimer,
  startFocus,
  startNextFocus,
  startStopwatch,
  stopTimer,
} from '../../src/index.ts';

/** Taps a timer button, and notes the run or the action that the phone saved for it. */
async function tap({ device, note, lastChange, nowMs, skip }, action, ...details) {
  const before = await lastChange();
  await action(device, ...details);
  const after = await lastChange();
  if (after?.id === before?.id) skip();

  const [{ table, fields }] = JSON.parse(after.json).writes;
  const atMs = Date.parse(fields.startedAt ?? fields.at);
  await note(table === 'runs' ? 'runs' : 'taps', { ...fields, atMs, trueMs: nowMs });
}

export const timeSteps = {
  startFocus: async (turn) => tap(turn, startFocus, (await turn.choose('cards')).id),
  startStopwatch: async (turn) => tap(turn, startStopwatch, (await turn.choose('cards')).id),
  joinTimer: async (turn) => tap(turn, joinTimer, (await turn.choose('timings')).cardId),
  startNextFocus: (turn) => tap(turn, startNextFocus),
  pauseTimer: (turn) => tap(turn, pauseTimer),
  resumeTimer: (turn) => tap(turn, resumeTimer),
  stopTimer: (turn) => tap(turn, stopTimer),

  async endStopwatch(turn) {
    const log = await turn.device.read(overrunStopwatch());
    if (!log) turn.skip();
    await tap(turn, endStopwatch, log.run.id, turn.device.now());
  },

  async addEntry({ device, choose, note, random, nowMs }) {
    const { id: cardId, boardId, title: task } = await choose('cards');
    const { projectId } = await choose('boards', ({ id }) => id === boardId);
    const durationSec = random.between(60, 7200);
    const atMs = nowMs - seconds(durationSec) - minutes(random.between(0, 60));
    const start = new Date(atMs).toISOString();

    const id = await addEntry(device, { projectId, boardId, cardId, task, start, durationSec });
    await note('entries', { id, boardId, atMs, durationSec });
  },

  async editEntry({ device, choose, note, random }) {
    const { id, boardId, durationSec } = await choose('sessions');
    const value = durationSec + random.between(1, 600);
    await editEntry(device, id, { durationSec: value });
    await note('edits', { id, boardId, value });
  },

  async deleteEntry({ device, choose, note }) {
    const { id } = await choose('sessions');
    await deleteEntry(device, id);
    await note('deletions', { id });
  },
};
