create table people (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "userId" uuid not null,
  "displayName" text not null,
  unique ("workspaceId", "userId")
);
create index on people ("userId");
call make_synced('people');

create table sessions (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "userId" uuid not null,
  "projectId" uuid not null references projects deferrable initially deferred,
  "boardId" uuid,
  "cardId" uuid,
  task text not null,
  start timestamptz not null,
  "durationSec" integer not null,
  note text not null,
  "isBillable" boolean not null,
  source text not null,
  "isEdited" boolean not null,
  "invoiceId" uuid,
  "isBilledElsewhere" boolean not null,
  "importId" uuid
);
create index on sessions ("projectId", "userId", start);
create index on sessions ("cardId") where "cardId" is not null;
create index on sessions ("invoiceId") where "invoiceId" is not null;
create index on sessions ("importId") where "importId" is not null;
call make_synced('sessions');
