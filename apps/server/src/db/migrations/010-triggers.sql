create table health_goals (
  id uuid primary key references users on delete cascade,
  "sleepHours" double precision not null,
  steps integer not null,
  "distanceKm" double precision not null,
  "activeKcal" integer not null,
  "sitMin" integer not null
);
call make_synced('health_goals');

create table triggers (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  condition jsonb not null,
  "cardId" uuid,
  "isEnabled" boolean not null,
  "deviceId" uuid not null,
  "lastFiredAt" timestamptz,
  "createdAt" timestamptz not null
);
create index on triggers ("userId");
call make_synced('triggers');

create table trigger_events (
  id uuid primary key,
  "userId" uuid not null references users on delete cascade,
  "triggerId" uuid not null,
  "firedAt" timestamptz not null,
  "isMet" boolean not null
);
create index on trigger_events ("userId", "triggerId");
call make_synced('trigger_events');
