export const accounts = [
  `create table users (
    id text primary key not null,
    email text not null,
    displayName text not null,
    timeZone text not null,
    createdAt text not null
  )`,
];
