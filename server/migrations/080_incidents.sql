create type incident_category as enum ('incident', 'hazard', 'maintenance');
create type incident_severity as enum ('low', 'medium', 'high', 'critical');
create type incident_status as enum ('open', 'in_review', 'closed');

create table incidents (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  reporter_id uuid not null,
  run_id uuid,
  checkpoint_id uuid,
  asset_id uuid,
  category incident_category not null,
  severity incident_severity not null,
  description text not null,
  location text not null default '',
  search text not null generated always as (search_text(description || ' ' || location)) stored,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  at timestamptz not null,
  -- The site's date at `at`.
  date date not null,
  received_at timestamptz not null,
  flags text[] not null default '{}',
  -- The report ends here. Only what follows ever changes.
  status incident_status not null default 'open',
  work_order_id uuid,
  primary key (org_id, id),
  check ((lat is null) = (lng is null)),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, reporter_id) references users (org_id, id),
  foreign key (org_id, run_id) references patrol_runs,
  foreign key (org_id, checkpoint_id) references checkpoints,
  foreign key (org_id, asset_id) references assets,
  foreign key (org_id, work_order_id) references work_orders
);
create index incidents_by_time on incidents (org_id, at, id);
create index incidents_by_site on incidents (org_id, site_id, at, id);
create index incidents_by_date on incidents (org_id, date);
create index incidents_by_reporter on incidents (org_id, reporter_id, at, id);
create index incidents_by_status on incidents (org_id, status, at, id);
create index incidents_by_severity on incidents (org_id, severity, at, id);
create index incidents_open on incidents (org_id, site_id, at, id) include (severity) where status <> 'closed';
create index incidents_by_run on incidents (org_id, run_id) where run_id is not null;
create index incidents_by_asset on incidents (org_id, asset_id) where asset_id is not null;
create index incidents_by_order on incidents (org_id, work_order_id) where work_order_id is not null;

-- What was done about an incident: a note, a new status, a work order, a check of its repair, or several at once.
create table incident_reviews (
  org_id uuid not null,
  incident_id uuid not null,
  position bigint generated always as identity,
  at timestamptz not null,
  user_id uuid not null,
  status incident_status,
  work_order_id uuid,
  -- Set where someone has checked that order's work. Otherwise the order was created here.
  fixed boolean check (fixed is null or work_order_id is not null),
  note text not null default '',
  primary key (org_id, incident_id, position),
  foreign key (org_id, incident_id) references incidents,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, work_order_id) references work_orders
);
