create type request_status as enum ('submitted', 'accepted', 'rejected', 'resolved');
create type request_channel as enum ('app', 'phone', 'poster');
create type request_step as enum
  ('received', 'accepted', 'in_progress', 'on_hold', 'resolved', 'rejected', 'returned', 'team_reply', 'requester_reply');

create table service_requests (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  channel request_channel not null,
  -- Null for someone with no account.
  requester_id uuid,
  contact_name text not null default '',
  contact_phone text not null default '',
  asset_id uuid,
  category text not null,
  location text not null,
  description text not null,
  urgent boolean not null default false,
  search text not null generated always as
    (search_text(description || ' ' || location || ' ' || category || ' ' || contact_name)) stored,
  -- What two requests are compared by.
  gist text not null generated always as (search_text(location || ' ' || left(description, 120))) stored,
  status request_status not null default 'submitted',
  triage_rank smallint not null generated always as (
    case when status = 'submitted' and urgent then 0 when status = 'submitted' then 1 when status = 'accepted' then 2 else 3 end
  ) stored,
  work_order_id uuid,
  reject_reason text,
  rating smallint check (rating between 1 and 5),
  feedback text,
  created_at timestamptz not null,
  -- The site's date at `created_at`.
  date date not null,
  -- When it was first accepted or rejected.
  answered_at timestamptz,
  resolved_at timestamptz,
  rated_at timestamptz,
  primary key (org_id, id),
  check ((work_order_id is not null) = (status in ('accepted', 'resolved'))),
  check ((reject_reason is not null) = (status = 'rejected')),
  check (rating is null or status = 'resolved'),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, requester_id) references users (org_id, id),
  foreign key (org_id, asset_id) references assets,
  foreign key (org_id, work_order_id) references work_orders
);
create index requests_for_triage on service_requests (org_id, triage_rank, created_at, id);
create index requests_for_site_triage on service_requests (org_id, site_id, triage_rank, created_at, id);
create index requests_by_time on service_requests (org_id, created_at, id);
create index requests_by_site on service_requests (org_id, site_id, created_at, id);
create index requests_by_date on service_requests (org_id, date);
create index requests_by_status on service_requests (org_id, status, created_at, id);
create index requests_by_requester on service_requests (org_id, requester_id, created_at, id);
create index requests_open on service_requests (org_id, site_id, created_at) where status in ('submitted', 'accepted');
create index requests_by_order on service_requests (org_id, work_order_id) where work_order_id is not null;

-- The timeline. The requester reads all of it, so nothing internal belongs here.
create table request_steps (
  org_id uuid not null,
  request_id uuid not null,
  position bigint generated always as identity,
  kind request_step not null,
  at timestamptz not null,
  user_id uuid,
  note text not null default '',
  -- Tells a reply that was sent twice by someone with no account, and so no receipts.
  client_id uuid,
  primary key (org_id, request_id, position),
  foreign key (org_id, request_id) references service_requests,
  foreign key (org_id, user_id) references users (org_id, id)
);

-- Found when a request is written, so that the triage list compares no text. Each pair is stored both ways round.
create table similar_requests (
  org_id uuid not null,
  request_id uuid not null,
  other_id uuid not null,
  primary key (org_id, request_id, other_id),
  foreign key (org_id, request_id) references service_requests,
  foreign key (org_id, other_id) references service_requests
);

-- An organization with no row here offers the usual categories.
create table request_categories (
  org_id uuid primary key references organizations on delete cascade,
  names text[] not null
);

-- A site takes requests without an account while it has a row here.
create table request_posters (
  org_id uuid not null,
  site_id uuid not null,
  code text not null unique,
  created_at timestamptz not null,
  primary key (org_id, site_id),
  foreign key (org_id, site_id) references sites on delete cascade
);

-- The private link's token is derived from `seed` with the server's secret, so this table alone opens nothing.
create table request_links (
  token_hash bytea primary key,
  seed text not null,
  org_id uuid not null,
  request_id uuid not null,
  client_id uuid not null,
  unique (org_id, client_id),
  -- Deferred, since a form sent twice is told apart here before its request is written.
  foreign key (org_id, request_id) references service_requests deferrable initially deferred
);
