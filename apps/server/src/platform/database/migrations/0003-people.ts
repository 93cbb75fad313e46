export const peopleMigration = /* sql */ `
create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null,
  time_zone text not null,
  created_at timestamptz not null default now()
);

create table roles (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies,
  name text not null,
  kind text not null check (kind in ('worker', 'qc', 'warehouse_manager', 'admin', 'custom')),
  permissions jsonb not null,
  unique (company_id, id)
);
create unique index roles_one_per_built_in_kind on roles (company_id, kind) where kind <> 'custom';
create unique index roles_name_unique on roles (company_id, lower(name));

create table memberships (
  company_id uuid not null references companies,
  user_id uuid not null references users,
  role_id uuid not null,
  active boolean not null default true,
  created_at timestamptz not null default now(),
  primary key (company_id, user_id),
  foreign key (company_id, role_id) references roles (company_id, id)
);
create index memberships_by_user on memberships (user_id);
create index memberships_by_role on memberships (role_id);

-- Accepting or revoking an invitation deletes its row.
create table invitations (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  email text not null,
  role_id uuid not null,
  locale text not null check (locale in ('en', 'ar')),
  invited_by uuid not null,
  token_hash bytea not null unique,
  expires_at timestamptz not null,
  unique (company_id, email),
  foreign key (company_id, role_id) references roles (company_id, id),
  foreign key (company_id, invited_by) references memberships
);
create index invitations_by_expiry on invitations (company_id, expires_at desc, id);

create table audit_entries (
  id bigint generated always as identity,
  company_id uuid not null,
  actor_id uuid not null,
  kind text not null,
  category text not null generated always as (
    case split_part(kind, '_', 1)
      when 'role' then 'roles'
      when 'material' then 'prices'
      when 'company' then 'company'
      else 'people'
    end
  ) stored,
  payload jsonb not null,
  at timestamptz not null default now(),
  primary key (company_id, id),
  foreign key (company_id, actor_id) references memberships
);
create index audit_entries_by_category on audit_entries (company_id, category, id);
`;
