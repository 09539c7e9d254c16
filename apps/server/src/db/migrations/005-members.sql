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
  "teamId" uuid not null,
  "removedAt" timestamptz,
  primary key ("userId", "projectId", "teamId")
);

create table board_invitations (
  id uuid primary key,
  "teamId" uuid not null references boards on delete cascade,
  role text not null,
  email text not null,
  "invitedBy" uuid not null references users,
  "invitedAt" timestamptz not null,
  "mailFailure" text,
  unique (email, "teamId")
);

create table owner_invitations (
  like board_invitations including indexes,
  foreign key ("teamId") references workspaces on delete cascade,
  foreign key ("invitedBy") references users
);
call make_synced('board_invitations');
call make_synced('owner_invitations');

create table received_invitations (
  id uuid primary key,
  "teamId" uuid not null,
  role text not null,
  "invitedAt" timestamptz not null,
  "userId" uuid not null references users on delete cascade,
  "teamName" text not null,
  "teamSize" integer not null,
  "inviterName" text not null
);
call make_synced('received_invitations');
