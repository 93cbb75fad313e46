export const notificationsMigration = /* sql */ `
create table notifications (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  user_id uuid not null,
  event text not null,
  target_id uuid not null,
  payload jsonb not null,
  read boolean not null default false,
  at timestamptz not null default clock_timestamp(),
  foreign key (company_id, user_id) references memberships
);
create index notifications_by_user on notifications (user_id, company_id, at, id);
create index notifications_unread on notifications (user_id, company_id) where not read;

create table device_tokens (
  token text primary key,
  user_id uuid not null,
  session_id uuid not null unique,
  platform text not null check (platform in ('ios', 'android')),
  updated_at timestamptz not null,
  foreign key (user_id, session_id) references sessions (user_id, id) on delete cascade
);
`;
