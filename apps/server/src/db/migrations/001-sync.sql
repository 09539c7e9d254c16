create table server_state (epoch uuid not null);
insert into server_state values (gen_random_uuid());

create table scopes (
  id text collate "C" primary key,
  version bigint not null
);

-- The first answer to each change, which is what a repeat gets.
create table changes (
  "userId" uuid not null,
  id uuid not null,
  result jsonb not null,
  primary key ("userId", id)
);

create table tombstones (
  scope text collate "C" not null,
  "table" text not null,
  id uuid not null,
  version bigint not null,
  "isFinal" boolean not null,
  primary key (id, "table", scope)
);
create index on tombstones (scope, version);

-- Gives a table what sync needs beside its record's own fields.
create procedure make_synced(target regclass) language plpgsql as $$
begin
  execute format(
    'alter table %s
       add scope text collate "C" not null,
       add version bigint not null,
       add "fieldTimes" jsonb not null default ''{}''',
    target);
  execute format('create index on %s (scope, version)', target);
end
$$;
