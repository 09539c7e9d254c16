create table workspaces (
  id uuid primary key,
  "timeZone" text not null,
  "businessName" text not null,
  tagline text not null,
  email text,
  address text not null,
  country text,
  "taxId" text not null,
  "paymentInstructions" text not null,
  "invoiceNotes" text not null,
  logo text,
  "invoicePrefix" text not null,
  "nextInvoiceNumber" integer not null,
  "isNumberConfirmed" boolean not null,
  "createdAt" timestamptz not null
);
call make_synced('workspaces');

create table owners (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "userId" uuid not null references users,
  "displayName" text not null,
  email text not null,
  "joinedAt" timestamptz not null,
  unique ("workspaceId", "userId")
);
create index on owners ("userId");
call make_synced('owners');

create table clients (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  name text not null,
  "billingEmail" text,
  address text not null,
  country text,
  "taxId" text not null,
  currency text not null,
  "defaultRate" numeric not null,
  "incrementMin" integer not null,
  "taxKind" text not null,
  "taxPct" numeric not null,
  "paymentTermsDays" integer not null,
  "archivedAt" timestamptz
);
create index on clients ("workspaceId");
call make_synced('clients');

create table projects (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  name text not null,
  color integer not null,
  "isBillable" boolean not null,
  "archivedAt" timestamptz
);
create index on projects ("workspaceId");
call make_synced('projects');

create table project_terms (
  id uuid primary key references projects on delete cascade,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "clientId" uuid references clients deferrable initially deferred,
  "hourlyRate" numeric
);
create index on project_terms ("clientId");
call make_synced('project_terms');

create table person_rates (
  id uuid primary key,
  "workspaceId" uuid not null references workspaces on delete cascade,
  "projectId" uuid not null references projects on delete cascade,
  "userId" uuid not null,
  "hourlyRate" numeric,
  unique ("projectId", "userId")
);
call make_synced('person_rates');
