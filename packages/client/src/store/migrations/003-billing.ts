export const billing = [
  `create table workspaces (
    id text primary key not null,
    timeZone text not null,
    businessName text not null,
    tagline text not null,
    email text,
    address text not null,
    country text,
    taxId text not null,
    paymentInstructions text not null,
    invoiceNotes text not null,
    invoicePrefix text not null,
    nextInvoiceNumber integer not null,
    isNumberConfirmed integer not null,
    createdAt text not null,
    logo text
  )`,

  `create table owners (
    id text primary key not null,
    workspaceId text not null,
    userId text not null,
    displayName text not null,
    email text not null,
    joinedAt text not null
  )`,

  `create table clients (
    id text primary key not null,
    workspaceId text not null,
    name text not null,
    billingEmail text,
    address text not null,
    country text,
    taxId text not null,
    currency text not null,
    defaultRate text not null,
    incrementMin integer not null,
    taxKind text not null,
    taxPct text not null,
    paymentTermsDays integer not null,
    archivedAt text
  )`,

  `create table projects (
    id text primary key not null,
    workspaceId text not null,
    name text not null,
    color integer not null,
    isBillable integer not null,
    archivedAt text
  )`,

  `create table project_terms (
    id text primary key not null,
    workspaceId text not null,
    clientId text,
    hourlyRate text
  )`,

  `create table person_rates (
    id text primary key not null,
    workspaceId text not null,
    projectId text not null,
    userId text not null,
    hourlyRate text
  )`,
  `create index person_rates_by_project on person_rates (projectId, userId)`,
];
