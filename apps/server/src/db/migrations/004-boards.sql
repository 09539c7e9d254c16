create table boards (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "projectId" uuid not null references projects deferrable initially deferred,
  name text not null,
  "shelfDaysAhead" integer not null,
  "doneColumnId" uuid,
  "createdAt" timestamptz not null
);
create index on boards ("projectId");
create index on boards ("workspaceId");
call make_synced('boards');

create table columns (
  id uuid primary key,
  "boardId" uuid not null references boards on delete cascade,
  name text not null,
  position text collate "C" not null,
  "sortRule" text not null
);
create index on columns ("boardId");
call make_synced('columns');

create table cards (
  id uuid primary key,
  "boardId" uuid not null references boards on delete cascade,
  -- No reference: a card outlives its column.
  "columnId" uuid not null,
  position text collate "C" not null,
  title text not null,
  description text not null,
  priority integer not null,
  "dueDate" date,
  tags jsonb not null,
  "assigneeIds" jsonb not null,
  "deletedAt" timestamptz,
  "createdAt" timestamptz not null
);
create index on cards ("boardId");
create index on cards ("deletedAt") where "deletedAt" is not null;
call make_synced('cards');

create table subtasks (
  id uuid primary key,
  "boardId" uuid not null,
  "cardId" uuid not null references cards on delete cascade,
  title text not null,
  position text collate "C" not null,
  "doneAt" timestamptz,
  "doneBy" uuid
);
create index on subtasks ("cardId");
call make_synced('subtasks');

create table card_totals (
  id uuid primary key references cards on delete cascade,
  "boardId" uuid not null,
  "totalSec" bigint not null
);
call make_synced('card_totals');
