create table drafts (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "clientId" uuid not null,
  "periodFrom" date not null,
  "periodTo" date not null,
  "dueDate" date,
  reference text not null,
  notes text not null,
  "taxKind" text not null,
  "taxPct" numeric not null,
  "taxReason" text not null,
  "hasTimeList" boolean not null,
  "manualLines" jsonb not null,
  "rewordedTasks" jsonb not null,
  "leftOutTasks" text[] not null,
  "createdAt" timestamptz not null
);
create index on drafts ("workspaceId");
call make_synced('drafts');

-- An invoice holds all that it printed of its client, so it needs no client row.
create table invoices (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "clientId" uuid not null,
  number text not null,
  "numberPrefix" text not null,
  sequence integer not null,
  "issueDate" date not null,
  "dueDate" date not null,
  "periodFrom" date not null,
  "periodTo" date not null,
  seller jsonb not null,
  buyer jsonb not null,
  reference text not null,
  notes text not null,
  currency text not null,
  "invoiceLines" jsonb not null,
  hours numeric not null,
  "taskCount" integer not null,
  subtotal numeric not null,
  "taxKind" text not null,
  "taxPct" numeric not null,
  "taxReason" text not null,
  tax numeric not null,
  total numeric not null,
  "incrementMin" integer not null,
  "billedRates" jsonb not null,
  "hasTimeList" boolean not null,
  "manualLines" jsonb not null,
  "rewordedTasks" jsonb not null,
  "leftOutTasks" text[] not null,
  "pdfId" uuid not null,
  "issuedAt" timestamptz not null,
  "voidedAt" timestamptz,
  unique ("workspaceId", number),
  unique ("workspaceId", "numberPrefix", sequence)
);
call make_synced('invoices');

create table payments (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "invoiceId" uuid not null references invoices on delete cascade,
  amount numeric not null,
  "paidOn" date not null,
  note text not null
);
create index on payments ("invoiceId");
call make_synced('payments');

create table deliveries (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "invoiceId" uuid not null references invoices on delete cascade,
  sequence integer not null,
  kind text not null,
  recipient text not null,
  "ccEmails" text[] not null,
  message text not null,
  "replyTo" text not null,
  state text not null,
  reason text,
  "changedAt" timestamptz not null,
  unique ("invoiceId", sequence)
);
call make_synced('deliveries');
