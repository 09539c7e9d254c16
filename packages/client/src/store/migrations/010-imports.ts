export const imports = [
  `create table imports (
    id text primary key not null,
    workspaceId text not null,
    source text not null,
    fileName text not null,
    totalCount integer not null,
    addedCount integer not null,
    isFinished integer not null,
    createdAt text not null
  )`,
];
