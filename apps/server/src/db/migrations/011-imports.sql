create table imports (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  source text not null,
  "fileName" text not null,
  "totalCount" integer not null,
  "addedCount" integer not null,
  "isFinished" boolean not null,
  "createdAt" timestamptz not null
);
create index on imports ("workspaceId");
call make_synced('imports');

-- The row that each thing in a file became. The row may since have been edited or deleted.
create table imported_rows (
  key uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  -- No reference: projects and clients are remembered after their import is undone.
  "importId" uuid not null,
  "table" text not null,
  "rowId" uuid not null
);
create index on imported_rows ("workspaceId", "importId", "table");
create index on imported_rows ("rowId");

create index sessions_by_project_and_start on sessions ("projectId", start);
