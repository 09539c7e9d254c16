-- Who may read which scope. This is the whole read-permission model.
create view scope_readers as
  select scope, id as "userId" from users
  union all
  select scope, "userId" from members
  union all
  select scope, "userId" from owners

  -- Time: the person, and the workspace's owners.
  union all
  select scope, "userId" from people
  union all
  select people.scope, owners."userId" from people join owners using ("workspaceId")

  -- A project: the workspace's owners, the members of its boards, and anyone with time on it.
  union all
  select projects.scope, owners."userId" from projects join owners using ("workspaceId")
  union all
  select projects.scope, members."userId"
  from projects
  join boards on boards."projectId" = projects.id
  join members on members."boardId" = boards.id
  union all
  select projects.scope, people."userId"
  from projects
  join people using ("workspaceId")
  cross join lateral (
    select from sessions where "projectId" = projects.id and "userId" = people."userId" limit 1
  ) as any_session;
