export const timer = [
  `create table timer_settings (
    id text primary key not null,
    focusMin integer not null,
    shortBreakMin integer not null,
    longBreakMin integer not null,
    longBreakEvery integer not null
  )`,

  `create table runs (
    id text primary key not null,
    userId text not null,
    workspaceId text not null,
    projectId text not null,
    boardId text not null,
    cardId text not null,
    task text not null,
    isBillable integer not null,
    mode text not null,
    startedAt text not null,
    focusSec integer not null,
    breakSec integer not null,
    cycle integer not null,
    longBreakEvery integer not null,
    isSettled integer not null
  )`,
  `create index runs_by_start on runs (startedAt, id)`,
  `create index runs_by_settled on runs (isSettled)`,
  `create index runs_by_mode on runs (mode, startedAt)`,

  `create table run_actions (
    id text primary key not null,
    userId text not null,
    runId text not null,
    kind text not null,
    at text not null
  )`,
  `create index run_actions_by_run on run_actions (runId)`,

  `create table timings (
    id text primary key not null,
    boardId text not null,
    cardId text not null,
    userId text not null,
    mode text not null,
    startedAt text not null,
    focusEndsAt text not null,
    breakSec integer not null,
    cycle integer not null,
    longBreakEvery integer not null
  )`,
];
