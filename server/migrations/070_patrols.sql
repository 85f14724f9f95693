create type patrol_status as enum
  ('scheduled', 'in_progress', 'completed', 'out_of_order', 'late', 'incomplete', 'missed');

create table checkpoints (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  name text not null,
  sort_name text not null generated always as (search_text(name)) stored,
  lat double precision not null,
  lng double precision not null,
  instruction text not null default '',
  qr_value text not null,
  barcode text,
  nfc_uid text,
  labelled_at timestamptz not null,
  archived boolean not null default false,
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index checkpoints_by_name on checkpoints (org_id, sort_name, id);
create index checkpoints_by_site on checkpoints (org_id, site_id, sort_name, id);
create trigger checkpoint_labels after insert or update of qr_value, barcode, nfc_uid on checkpoints
  for each row execute function keep_labels('checkpoint');

create table routes (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  name text not null,
  sort_name text not null generated always as (search_text(name)) stored,
  checkpoint_ids uuid[] not null,
  strict_order boolean not null,
  expected_min integer not null check (expected_min > 0),
  tolerance_min integer not null check (tolerance_min >= 0),
  times time[] not null,
  -- Monday is 1.
  weekdays integer[] not null default '{1,2,3,4,5,6,7}',
  version integer not null default 1,
  -- The first scheduled time that has no run yet.
  unplanned_at timestamptz,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index routes_by_name on routes (org_id, sort_name, id);
create index routes_by_site on routes (org_id, site_id, sort_name, id);
create index routes_to_plan on routes (unplanned_at);

-- A route and its checkpoints as they stood, which is what runs are judged by. Never changed.
create table route_versions (
  org_id uuid not null,
  route_id uuid not null,
  version integer not null,
  name text not null,
  strict_order boolean not null,
  expected_min integer not null,
  tolerance_min integer not null,
  checkpoints jsonb not null,
  checkpoint_count integer not null generated always as (jsonb_array_length(checkpoints)) stored,
  created_at timestamptz not null,
  primary key (org_id, route_id, version),
  foreign key (org_id, route_id) references routes
);

create table patrol_runs (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  route_id uuid not null,
  route_version integer not null,
  -- Null for an extra round.
  scheduled_at timestamptz,
  -- The start's, which names the run as well as its id does.
  client_id uuid,
  guard_id uuid,
  started_at timestamptz,
  finished_at timestamptz,
  -- When the server or the guard's next start closed it, for want of a finish.
  closed_at timestamptz,
  flags text[] not null default '{}',
  received_at timestamptz,
  listed_at timestamptz not null generated always as (coalesce(scheduled_at, started_at)) stored,
  -- The site's date at `listed_at`.
  date date not null,
  -- When it will next be missed, overdue or abandoned.
  sweep_at timestamptz,
  -- From here on, the verdict: worked out afresh whenever evidence arrives.
  status patrol_status not null default 'scheduled',
  ended_at timestamptz,
  suspect boolean not null default false,
  -- It has scans, and none has a position or was made by NFC.
  unverified boolean not null default false,
  scanned_count integer not null default 0,
  last_checkpoint_id uuid,
  last_scan_at timestamptz,
  primary key (org_id, id),
  unique (org_id, route_id, scheduled_at),
  unique (org_id, client_id),
  check (num_nulls(client_id, guard_id, started_at) in (0, 3)),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, route_id, route_version) references route_versions,
  foreign key (org_id, guard_id) references users (org_id, id)
);
create index patrol_runs_by_time on patrol_runs (org_id, listed_at, id);
create index patrol_runs_by_site on patrol_runs (org_id, site_id, listed_at, id);
create index patrol_runs_by_route on patrol_runs (org_id, route_id, listed_at, id);
create index patrol_runs_by_guard on patrol_runs (org_id, guard_id, listed_at, id) where guard_id is not null;
create index patrol_runs_by_status on patrol_runs (org_id, status, listed_at, id);
create index patrol_runs_suspect on patrol_runs (org_id, listed_at, id) where suspect;
create index patrol_runs_to_sweep on patrol_runs (sweep_at) where sweep_at is not null;
create unique index patrol_runs_one_under_way on patrol_runs (org_id, guard_id) where status = 'in_progress';

-- Repeats are kept too: which scan of a checkpoint counts depends on what else arrives.
create table patrol_scans (
  org_id uuid not null,
  run_id uuid not null,
  id uuid not null,
  checkpoint_id uuid not null,
  at timestamptz not null,
  received_at timestamptz not null,
  method label_method not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  mocked boolean not null default false,
  flags text[] not null default '{}',
  primary key (org_id, run_id, id),
  foreign key (org_id, run_id) references patrol_runs,
  foreign key (org_id, checkpoint_id) references checkpoints
);

-- Why a checkpoint could not be reached.
create table patrol_skips (
  org_id uuid not null,
  id uuid not null,
  run_id uuid not null,
  checkpoint_id uuid not null,
  reason text not null,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, run_id) references patrol_runs,
  foreign key (org_id, checkpoint_id) references checkpoints
);
create index patrol_skips_by_run on patrol_skips (org_id, run_id);
