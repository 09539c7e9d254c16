create table users (
  id uuid primary key,
  email text not null unique,
  "displayName" text not null,
  "timeZone" text not null,
  "createdAt" timestamptz not null
);
call make_synced('users');

create table sign_in_codes (
  email text primary key,
  "codeHash" text not null,
  "expiresAt" timestamptz not null,
  attempts integer not null
);

create table devices (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  name text not null,
  "usedGeneration" integer not null,
  "signedInAt" timestamptz not null,
  "lastSeenAt" timestamptz not null
);
create index on devices ("userId");
