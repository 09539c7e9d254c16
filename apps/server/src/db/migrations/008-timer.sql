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

create table timings (
  id uuid primary key,
  "boardId" uuid not null,
  "cardId" uuid not null references cards on delete cascade,
  "userId" uuid not null unique,
  mode text not null,
  "startedAt" timestamptz not null,
  "focusEndsAt" timestamptz not null,
  "breakSec" integer not null,
  cycle integer not null,
  "longBreakEvery" integer not null,
  foreign key ("boardId", "userId") references members ("boardId", "userId") on delete cascade
);
create index on timings ("cardId");
call make_synced('timings');

-- A timing goes with its card or member, and devices must hear of that. Whatever deletes either
-- has locked the board's scope, so the scope's version is that transaction's own.
create function bury_timing() returns trigger language plpgsql as $$
begin
  insert into tombstones (scope, "table", id, version, "isFinal")
  select old.scope, 'timings', old.id, version, false from scopes where id = old.scope
  on conflict do nothing;
  return null;
end
$$;
create trigger bury_timing after delete on timings for each row execute function bury_timing();
