create table members (
  id uuid primary key,
  "boardId" uuid not null references boards on delete cascade,
  "userId" uuid not null references users,
  role text not null,
  "displayName" text not null,
  email text not null,
  "joinedAt" timestamptz not null,
  unique ("boardId", "userId")
);
create index on members ("userId");
call make_synced('members');

create table project_access (
  "userId" uuid not null references users on delete cascade,
  "projectId" uuid not null references projects on delete cascade,
  "boardId" uuid not null,
  "removedAt" timestamptz,
  primary key ("userId", "projectId", "boardId")
);
