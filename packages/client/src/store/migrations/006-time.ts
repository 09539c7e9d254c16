export const time = [
  `create table sessions (
    id text primary key not null,
    workspaceId text not null,
    userId text not null,
    projectId text not null,
    boardId text,
    cardId text,
    task text not null,
    start text not null,
    durationSec integer not null,
    isBillable integer not null,
    source text not null,
    isEdited integer not null,
    invoiceId text,
    isBilledElsewhere integer not null,
    importId text,
    note text not null
  )`,
  // It holds all that a timesheet's totals and the search for overlaps read.
  `create index sessions_by_start on sessions (start, userId, projectId, durationSec, isBillable)`,
  `create index sessions_by_duration on sessions (durationSec)`,
  `create index sessions_by_card on sessions (cardId, start, durationSec) where cardId is not null`,

  `create table people (
    id text primary key not null,
    workspaceId text not null,
    userId text not null,
    displayName text not null
  )`,
];
