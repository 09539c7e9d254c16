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

  ...['board_invitations', 'owner_invitations'].map(
    (table) => `create table ${table} (
      id text primary key not null,
      teamId text not null,
      role text not null,
      email text not null,
      invitedBy text not null,
      invitedAt text not null,
      mailFailure text
    )`,
  ),

  `create table received_invitations (
    id text primary key not null,
    teamId text not null,
    role text not null,
    invitedAt text not null,
    userId text not null,
    teamName text not null,
    teamSize integer not null,
    inviterName text not null
  )`,
];
