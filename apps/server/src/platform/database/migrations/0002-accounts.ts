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

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  refresh_token_hash bytea not null unique,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now(),
  unique (user_id, id)
);

create table access_tokens (
  token_hash bytea primary key,
  user_id uuid not null,
  session_id uuid not null,
  expires_at timestamptz not null,
  foreign key (user_id, session_id) references sessions (user_id, id) on delete cascade
);
create index access_tokens_by_session on access_tokens (session_id);
`;
