export const platformMigration = /* sql */ `
create extension if not exists pg_trgm;
create extension if not exists btree_gin;

-- No foreign keys: rows expire after 7 days, and the checks would slow every write.
create table idempotency_keys (
  user_id uuid not null,
  company_id uuid not null,
  key text collate "C" not null,
  request_hash bytea not null,
  response json not null,
  created_at timestamptz not null default now(),
  primary key (user_id, company_id, key)
);
`;
