export const accountsMigration = /* sql */ `
-- A deleted account keeps its row and name for the companies' history, without a login.
create table users (
  id uuid primary key default gen_random_uuid(),
  email text constraint users_email_unique unique,
  password_hash text,
  display_name text not null,
  search_text text collate "C" not null,
  locale text not null default 'en' check (locale in ('en', 'ar')),
  theme text not null default 'system' check (theme in ('system', 'light', 'dark')),
  created_at timestamptz not null default now(),
  constraint users_login_complete check ((email is null) = (password_hash is null))
);
create index users_by_name on users (left(search_text, 100), id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  device_name text,
  is_browser boolean not null,
  last_exchanged_token_hash bytea,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now(),
  unique (user_id, id)
);

-- Superseded tokens stay for a while, so that their reuse is recognized.
create table refresh_tokens (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  predecessor_hash bytea,
  created_at timestamptz not null default now()
);
create index refresh_tokens_by_session on refresh_tokens (session_id);

create table access_tokens (
  token_hash bytea primary key,
  user_id uuid not null,
  session_id uuid not null,
  expires_at timestamptz not null,
  foreign key (user_id, session_id) references sessions (user_id, id) on delete cascade
);
create index access_tokens_by_session on access_tokens (session_id);

-- A link is valid only while the session that requested it exists.
create table web_links (
  token_hash bytea primary key,
  session_id uuid not null references sessions on delete cascade,
  company_id uuid not null,
  expires_at timestamptz not null
);
create index web_links_by_session on web_links (session_id);

-- Keyed by email, not by user: an address without an account gets an identical challenge.
create table challenges (
  id uuid primary key,
  purpose text not null check (purpose in ('sign_in', 'registration', 'password_reset')),
  email text not null,
  code_hash bytea not null,
  failure_count integer not null default 0,
  registration jsonb,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  constraint challenges_registration_complete
    check ((purpose = 'registration') = (registration is not null))
);
create index challenges_by_email on challenges (email);

create table rate_counters (
  name text not null,
  subject_hash bytea not null,
  event_count integer not null,
  expires_at timestamptz not null,
  primary key (name, subject_hash)
);
`;
