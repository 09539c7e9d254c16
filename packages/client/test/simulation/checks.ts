/** Each check holds the server's rows to the history, and yields what is wrong. */
import { isDeepStrictEqual } from 'node:util';

import { allowedSeconds, firstRemovalOf, wasDeleted, winningEdits } from './model.ts';

const withId = (rows, id) => rows.filter((row) => row.id === id);

function* checkSessions(history, { sessions }) {
  const recorded = [...history.runs, ...history.entries];

  for (const { id } of sessions) {
    if (withId(recorded, id).length === 0) yield `Nobody recorded session ${id}`;
  }
  for (const work of recorded) {
    const [session] = withId(sessions, work.id);
    // A tap that arrives late leaves billed time as the invoice has it, which is checked below.
    if (session?.invoiceId && session.source === 'timer' && !session.isEdited) continue;

    const foundSec = session?.durationSec ?? 0;
    const allowed = allowedSeconds(history, work);
    if (!allowed.some(({ least, most }) => least <= foundSec && foundSec <= most)) {
      yield `Session ${work.id} has ${foundSec} s, not ${JSON.stringify(allowed)}`;
    }
    if (session && !session.isBillable && !firstRemovalOf(history, work)) {
      yield `Session ${work.id} is no longer billable`;
    }
  }
}

function* checkInvoices(history, { invoices, sessions }) {
  for (const { id, isConfirmed } of history.issues) {
    if (isConfirmed && withId(invoices, id).length === 0) yield `Invoice ${id} is lost`;
  }

  for (const { id, number, sequence, voidedAt } of invoices) {
    if (sequence > invoices.length) yield `A number was skipped before ${number}`;

    const voids = withId(history.voids, id);
    if (voidedAt && voids.length === 0) yield `Nobody voided ${number}`;
    if (!voidedAt && voids.some(({ isConfirmed }) => isConfirmed)) yield `${number} is not void`;

    // A session names one invoice, so one that was billed twice is missing from the other.
    const held = sessions.filter(({ invoiceId }) => invoiceId === id);
    const heldSeconds = Object.fromEntries(held.map((one) => [one.id, one.durationSec]));
    const seen = voidedAt ? [{}] : withId(history.issues, id).map((issue) => issue.secondsById);
    if (!seen.some((secondsById) => isDeepStrictEqual(secondsById, heldSeconds))) {
      yield `${number} holds ${JSON.stringify(heldSeconds)}, not one of ${JSON.stringify(seen)}`;
    }
  }
}

function* checkCards(history, { cards, card_totals: totals, sessions }) {
  for (const { id, boardId, title, changeId } of history.cards) {
    const isGone =
      history.refusals.has(changeId) || wasDeleted(history, id) || wasDeleted(history, boardId);
    const edits = winningEdits(history, id);
    const titles = edits.length > 0 ? edits : [title];

    const [card] = withId(cards, id);
    if (isGone && card) yield `Card ${id} has come back`;
    if (!isGone && !titles.includes(card?.title))
      yield `Card ${id} is ${card?.title}, not ${titles}`;
  }

  for (const { id } of cards) {
    const onCard = sessions.filter(({ cardId }) => cardId === id);
    const sumSec = onCard.reduce((sum, { durationSec }) => sum + durationSec, 0);
    const totalSec = withId(totals, id)[0]?.totalSec ?? 0;
    if (totalSec !== sumSec) yield `Card ${id} shows ${totalSec} s, not ${sumSec}`;
  }
}

/** The other checks let a refused change go missing, so each refusal needs a cause. */
function* checkRefusals(history) {
  for (const event of [...history.cards, ...history.edits]) {
    const reason = history.refusals.get(event.changeId);
    const hasCause =
      firstRemovalOf(history, event) ||
      wasDeleted(history, event.boardId) ||
      history.issues.some(({ secondsById }) => event.id in secondsById) ||
      // Another phone's taps can leave a run without the session that this phone showed.
      (withId(history.runs, event.id).length > 0 && reason?.includes('no longer exists'));
    if (reason && !hasCause) yield `A change to ${event.id} was refused: ${reason}`;
  }
}

function* checkClocks({ runs, taps, wasClockSet }) {
  for (const { id, atMs, trueMs } of wasClockSet ? [] : [...runs, ...taps]) {
    if (atMs !== trueMs) yield `Tap ${id} was stamped ${atMs - trueMs} ms off`;
  }
}

export function problemsIn(history, rows): string[] {
  const checks = [checkSessions, checkInvoices, checkCards, checkRefusals, checkClocks];
  return checks.flatMap((check) => [...check(history, rows)]);
}
