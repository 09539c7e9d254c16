/** What must be true after a history. It shares no code with the product, so it can disagree. */
import { hours, seconds } from '@focus/server/test/test-clock';

/** What people did, in the true order. Each event names its person and its change. */
export const emptyHistory = () => ({
  cards: [],
  runs: [],
  taps: [],
  entries: [],
  edits: [],
  deletions: [],
  removals: [],
  issues: [],
  voids: [],
  /** The reason that a phone shows under "Couldn't sync", by the change's id. */
  refusals: new Map(),
  wasClockSet: false,
});

const accepted = (history, kind) =>
  history[kind].filter(({ changeId }) => !history.refusals.has(changeId));

export const wasDeleted = (history, id) =>
  accepted(history, 'deletions').some((deletion) => deletion.id === id);

export const firstRemovalOf = (history, { userId, boardId }) =>
  history.removals.find((removal) => removal.removedId === userId && removal.boardId === boardId);

/** The last edit wins. Once a clock has been set, any of them can seem to be the last. */
export function winningEdits(history, id) {
  const edits = accepted(history, 'edits').filter((edit) => edit.id === id);
  return edits.slice(history.wasClockSet ? 0 : -1).map(({ value }) => value);
}

const TIE_ORDER = ['resume', 'pause', 'stop', 'end'];

/** Adds up the stretches in which the run's clock was going. */
function focusedSec(history, run) {
  const taps = history.taps.filter(
    ({ runId, kind, changeId }) =>
      runId === run.id && !(kind === 'end' && history.refusals.has(changeId)),
  );
  const laterStarts = history.runs
    .filter(({ userId }) => userId === run.userId)
    .filter(({ atMs, id }) => atMs > run.atMs || (atMs === run.atMs && id > run.id))
    .map(({ atMs }) => ({ kind: 'stop', atMs }));
  const events = [...taps, ...laterStarts, { kind: 'stop', atMs: Infinity }].sort(
    (a, b) => a.atMs - b.atMs || TIE_ORDER.indexOf(a.kind) - TIE_ORDER.indexOf(b.kind),
  );

  let totalMs = 0;
  let sinceMs = run.atMs;
  let isGoing = true;
  for (const { kind, atMs } of events) {
    if (isGoing) totalMs += atMs - sinceMs;
    else if (atMs - sinceMs >= hours(24)) break;
    if (kind === 'stop' || kind === 'end') break;

    if (isGoing || kind === 'resume') sinceMs = atMs;
    isGoing = kind === 'resume';
  }

  const limitSec = taps.some(({ kind }) => kind === 'end') ? Infinity : run.focusSec;
  const totalSec = Math.min(Math.floor(totalMs / seconds(1)), limitSec);
  return totalSec < 60 ? 0 : totalSec;
}

/** A stopwatch's end cannot lie after its arrival, which is no sooner than it was truly given. */
function withEarliestEnds(history) {
  const taps = history.taps.map((tap) =>
    tap.kind === 'end' ? { ...tap, atMs: Math.min(tap.atMs, tap.trueMs) } : tap,
  );
  return { ...history, taps };
}

/** The lengths that a run's or an entry's session may have, as ranges. Zero is no session. */
export function allowedSeconds(history, work) {
  if (wasDeleted(history, work.id)) return [{ least: 0, most: 0 }];

  const most = work.durationSec ?? focusedSec(history, work);
  const least = work.durationSec ?? focusedSec(withEarliestEnds(history), work);
  // A removal takes effect when it reaches the server, which is no sooner than it was made.
  const removedAtMs = firstRemovalOf(history, work)?.atMs ?? Infinity;
  const untilRemovalSec = Math.max(0, Math.floor((removedAtMs - work.atMs) / seconds(1)));
  const recorded = { least: Math.min(least, untilRemovalSec), most };

  const edited = winningEdits(history, work.id).map((value) => ({ least: value, most: value }));
  const hasRealEnd = history.taps.some(({ runId, kind }) => runId === work.id && kind === 'end');
  return edited.length === 0 || hasRealEnd ? [recorded, ...edited] : edited;
}
