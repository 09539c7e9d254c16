export const sync = [
  `create table device_values (key text primary key, json text not null)`,

  `create table cursors (scope text primary key, version integer not null)`,

  `create table outbox (
    sequence integer primary key autoincrement,
    id text not null unique,
    at text not null,
    label text not null,
    status text not null,
    isReplay integer not null default 0,
    answeredAt text,
    reason text,
    json text not null
  )`,
  `create index outbox_by_status on outbox (status)`,
  `create index outbox_by_age on outbox (status, answeredAt)`,

  `create table pending_writes (
    sequence integer primary key autoincrement,
    changeId text not null,
    "table" text not null,
    rowId text not null,
    scope text not null,
    acceptedVersion integer,
    json text not null
  )`,
  `create index pending_writes_by_row on pending_writes ("table", rowId)`,
  `create index pending_writes_by_change on pending_writes (changeId)`,
  `create index pending_writes_accepted on pending_writes (scope) where acceptedVersion is not null`,

  `create table server_rows (
    "table" text not null,
    rowId text not null,
    json text,
    primary key ("table", rowId)
  )`,

  `create table guesses ("table" text not null, rowId text not null, primary key ("table", rowId))`,
];
