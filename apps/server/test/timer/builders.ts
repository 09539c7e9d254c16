import { randomUUID } from 'node:crypto';

import { DEFAULT_TIMER_SETTINGS, planPomodoro } from '@focus/domain';

import { TEST_START } from '../test-clock.ts';

/** A focus of the admin of a board from `anApiBoard`, on its card. */
export const aRunOn = ({ board, member, card }, fields = {}) => ({
  id: randomUUID(),
  userId: member.userId,
  workspaceId: board.workspaceId,
  projectId: board.projectId,
  boardId: board.id,
  cardId: card.id,
  task: card.title,
  isBillable: true,
  isSettled: false,
  startedAt: TEST_START,
  ...planPomodoro(DEFAULT_TIMER_SETTINGS, 1),
  ...fields,
});

export const anAction = (run, kind, fields = {}) => ({
  id: randomUUID(),
  userId: run.userId,
  runId: run.id,
  kind,
  at: TEST_START,
  ...fields,
});
