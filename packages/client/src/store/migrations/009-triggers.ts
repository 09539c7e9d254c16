export const triggers = [
  `create table health_goals (
    id text primary key not null,
    sleepHours real not null,
    steps integer not null,
    distanceKm real not null,
    activeKcal integer not null,
    sitMin integer not null
  )`,

  `create table triggers (
    id text primary key not null,
    userId text not null,
    condition text not null,
    cardId text,
    isEnabled integer not null,
    deviceId text not null,
    lastFiredAt text,
    createdAt text not null
  )`,

  `create table trigger_events (
    id text primary key not null,
    userId text not null,
    triggerId text not null,
    firedAt text not null,
    isMet integer not null
  )`,
];
