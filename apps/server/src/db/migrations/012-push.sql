create table device_tokens (
  "deviceId" uuid primary key references devices on delete cascade,
  token text not null unique,
  platform text not null
);
