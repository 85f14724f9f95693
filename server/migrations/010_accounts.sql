create extension if not exists pg_trgm;

-- Text as search and sorting compare it: without case or accents.
create function search_text(value text) returns text
  language sql immutable parallel safe
  return lower(regexp_replace(normalize(value, NFD), '[\u0300-\u036f]', '', 'g'));

create type user_role as enum ('admin', 'supervisor', 'technician', 'guard', 'occupant');
create type user_language as enum ('en', 'es');

create table organizations (
  id uuid primary key,
  name text not null,
  timezone text not null,
  currency text not null default 'USD',
  labour_rate numeric not null default 0 check (labour_rate >= 0),
  emergency_phone text not null default '',
  created_at timestamptz not null
);

create table users (
  id uuid primary key,
  org_id uuid references organizations,
  role user_role,
  email text not null unique,
  name text not null default '',
  sort_name text not null generated always as (search_text(name)) stored,
  phone text not null default '',
  staff_number text not null default '',
  labour_rate numeric check (labour_rate >= 0),
  language user_language not null,
  active boolean not null default true,
  password_hash text,
  created_at timestamptz not null,
  unique (org_id, id),
  check ((org_id is null) = (role is null))
);
create index users_by_name on users (org_id, sort_name, id);

create table sites (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  sort_name text not null generated always as (search_text(name)) stored,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null check (radius_m between 20 and 2000),
  selfie_required boolean not null default false,
  timezone text not null,
  address_note text not null default '',
  duty_phone text not null default '',
  archived boolean not null default false,
  created_at timestamptz not null,
  primary key (org_id, id)
);

-- A row outlives the membership, because records made before `left_at` may still be on a phone.
create table site_members (
  org_id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  joined_order bigint generated always as identity,
  left_at timestamptz,
  primary key (user_id, site_id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index site_members_by_site on site_members (org_id, site_id) where left_at is null;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  by_mail boolean not null,
  started_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

-- One row for each pair of tokens handed out.
create table session_tokens (
  refresh_hash bytea primary key,
  access_hash bytea not null unique,
  parent_hash bytea,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null,
  access_expires_at timestamptz not null,
  refresh_expires_at timestamptz not null
);
create index session_tokens_by_session on session_tokens (session_id);

create table sign_in_links (
  token_hash bytea primary key,
  code_hash bytea not null,
  email text not null,
  wrong_tries integer not null default 0,
  expires_at timestamptz not null
);
create index sign_in_links_by_email on sign_in_links (email);

create table invites (
  org_id uuid not null references organizations,
  id uuid not null,
  email text not null,
  role user_role not null,
  site_ids uuid[] not null,
  token_hash bytea not null unique,
  invited_by uuid not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  primary key (org_id, id),
  unique (email, org_id),
  foreign key (org_id, invited_by) references users (org_id, id)
);

-- `result` is null where it equals `client_id`, as it does for every plain create.
create table receipts (
  user_id uuid not null references users on delete cascade,
  client_id uuid not null,
  content_hash bytea not null,
  result jsonb,
  received_at timestamptz not null,
  primary key (user_id, client_id)
);
