export const invoices = [
  `create table drafts (
    id text primary key not null,
    workspaceId text not null,
    clientId text not null,
    periodFrom text not null,
    periodTo text not null,
    dueDate text,
    reference text not null,
    taxKind text not null,
    taxPct text not null,
    taxReason text not null,
    hasTimeList integer not null,
    createdAt text not null,
    notes text not null,
    manualLines text not null,
    rewordedTasks text not null,
    leftOutTasks text not null
  )`,

  // The long columns come last, so that a list need not read past them.
  `create table invoices (
    id text primary key not null,
    workspaceId text not null,
    clientId text not null,
    number text not null,
    numberPrefix text not null,
    sequence integer not null,
    issueDate text not null,
    dueDate text not null,
    periodFrom text not null,
    periodTo text not null,
    reference text not null,
    currency text not null,
    hours text not null,
    taskCount integer not null,
    subtotal text not null,
    taxKind text not null,
    taxPct text not null,
    tax text not null,
    total text not null,
    incrementMin integer not null,
    hasTimeList integer not null,
    pdfId text not null,
    issuedAt text not null,
    voidedAt text,
    billedRates text not null,
    seller text not null,
    buyer text not null,
    taxReason text not null,
    notes text not null,
    manualLines text not null,
    rewordedTasks text not null,
    leftOutTasks text not null,
    invoiceLines text not null
  )`,

  `create table payments (
    id text primary key not null,
    workspaceId text not null,
    invoiceId text not null,
    amount text not null,
    paidOn text not null,
    note text not null
  )`,
  `create index payments_by_invoice on payments (invoiceId)`,

  `create table deliveries (
    id text primary key not null,
    workspaceId text not null,
    invoiceId text not null,
    sequence integer not null,
    kind text not null,
    recipient text not null,
    ccEmails text not null,
    replyTo text not null,
    state text not null,
    reason text,
    changedAt text not null,
    message text not null
  )`,
  `create index deliveries_by_invoice on deliveries (invoiceId, sequence)`,

  // Ready to bill sums this in order, and never touches the table.
  `create index unbilled_sessions
    on sessions (projectId, coalesce(cardId, task), userId, invoiceId, durationSec, start)
    where isBillable and invoiceId is null and not isBilledElsewhere`,
];
