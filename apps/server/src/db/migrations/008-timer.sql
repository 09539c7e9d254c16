create table timer_settings (
  id uuid primary key references users on delete cascade,
  "focusMin" integer not null,
  "shortBreakMin" integer not null,
  "longBreakMin" integer not null,
  "longBreakEvery" integer not null
);
call make_synced('timer_settings');

create table runs (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "workspaceId" uuid not null,
  "projectId" uuid not null,
  "boardId" uuid not null,
  "cardId" uuid not null,
  task text not null,
  "isBillable" boolean not null,
  mode text not null,
  "startedAt" timestamptz not null,
  "focusSec" integer not null,
  "breakSec" integer not null,
  cycle integer not null,
  "longBreakEvery" integer not null,
  "isSettled" boolean not null
);
create index on runs ("userId", "startedAt", id);
call make_synced('runs');

create table run_actions (
  id uuid primary key,
  "userId" uuid not null,
  "runId" uuid not null references runs on delete cascade,
  kind text not null,
  at timestamptz not null
);
create index on run_actions ("runId");
call make_synced('run_actions');

create table run_deadlines (
  "runId" uuid primary key references runs on delete cascade,
  "userId" uuid not null,
  at timestamptz not null
);
create index on run_deadlines (at);
