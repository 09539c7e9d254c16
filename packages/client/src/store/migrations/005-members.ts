export const members = [
  `create table members (
    id text primary key not null,
    boardId text not null,
    userId text not null,
    role text not null,
    displayName text not null,
    email text not null,
    joinedAt text not null
  )`,
  `create index members_by_board on members (boardId, userId)`,
];
