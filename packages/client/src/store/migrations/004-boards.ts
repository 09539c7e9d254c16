export const boards = [
  `create table boards (
    id text primary key not null,
    workspaceId text not null,
    projectId text not null,
    name text not null,
    shelfDaysAhead integer not null,
    doneColumnId text,
    createdAt text not null
  )`,

  `create table columns (
    id text primary key not null,
    boardId text not null,
    name text not null,
    position text not null,
    sortRule text not null
  )`,
  `create index columns_by_board on columns (boardId, position, id)`,

  `create table cards (
    id text primary key not null,
    boardId text not null,
    columnId text not null,
    position text not null,
    title text not null,
    priority integer not null,
    dueDate text,
    tags text not null,
    assigneeIds text not null,
    deletedAt text,
    createdAt text not null,
    description text not null
  )`,
  `create index cards_by_column on cards (boardId, deletedAt, columnId, position, id, priority, dueDate)`,
  `create index cards_by_due_date on cards (boardId, deletedAt, dueDate, columnId) where dueDate is not null`,

  `create table subtasks (
    id text primary key not null,
    boardId text not null,
    cardId text not null,
    title text not null,
    position text not null,
    doneAt text,
    doneBy text
  )`,
  `create index subtasks_by_card on subtasks (cardId, position, id)`,

  `create table card_totals (
    id text primary key not null,
    boardId text not null,
    totalSec integer not null
  )`,
];
