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

create table passkeys (
  id text primary key,
  "userId" uuid not null references users on delete cascade,
  name text not null,
  "publicKey" bytea not null,
  counter bigint not null,
  "createdAt" timestamptz not null,
  "lastUsedAt" timestamptz
);
create index on passkeys ("userId");

create table passkey_challenges (
  challenge text primary key,
  "userId" uuid references users on delete cascade,
  "expiresAt" timestamptz not null
);

create table allowances (
  holder text not null,
  kind text not null,
  used integer not null,
  "resetsAt" timestamptz not null,
  primary key (holder, kind)
);
