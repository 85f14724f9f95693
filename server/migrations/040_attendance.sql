create table shift_templates (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  name text not null,
  start_time time not null,
  end_time time not null,
  grace_min integer not null default 10 check (grace_min >= 0),
  archived boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);

-- An entry keeps its own name, instants and grace, so that editing a template never changes the past.
create table roster_entries (
  org_id uuid not null,
  id uuid not null,
  template_id uuid not null,
  site_id uuid not null,
  user_id uuid not null,
  date date not null,
  name text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at >= starts_at),
  grace_min integer not null,
  -- The person starts at a time of their own, as when covering, and no longer follows the template.
  agreed_start boolean not null default false,
  -- The entry is one of "today's" from the start of its date until that day and the shift are both over.
  today_from timestamptz not null,
  today_until timestamptz not null,
  -- Derived: from leaves, and from stay_parts.
  on_leave boolean not null default false,
  arrived_at timestamptz,
  left_at timestamptz,
  primary key (org_id, id),
  constraint rostered_once unique (user_id, date, template_id),
  foreign key (org_id, template_id) references shift_templates,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, user_id) references users (org_id, id)
) with (fillfactor = 85);
create index roster_entries_by_date on roster_entries (org_id, date, starts_at, id);
create index roster_entries_by_site on roster_entries (org_id, site_id, date, starts_at, id);
create index roster_entries_of_today on roster_entries (org_id, today_until, today_from);

create type leave_kind as enum ('holiday', 'sick', 'unpaid', 'other');

create table leaves (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  kind leave_kind not null,
  from_date date not null,
  to_date date not null check (to_date >= from_date),
  note text not null default '',
  recorded_by uuid not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, recorded_by) references users (org_id, id)
);
create index leaves_by_person on leaves (user_id, to_date);
create index leaves_by_end on leaves (org_id, to_date, id);

-- What a site's fence was until an edit, for records that were still on a phone at that time.
create table past_fences (
  org_id uuid not null,
  site_id uuid not null,
  id bigint generated always as identity primary key,
  replaced_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  radius_m integer not null,
  selfie_required boolean not null,
  archived boolean not null,
  foreign key (org_id, site_id) references sites
);
create index past_fences_by_site on past_fences (org_id, site_id, replaced_at);

create type attendance_type as enum ('in', 'out');
create type attendance_status as enum ('on_time', 'late', 'early_leave', 'unscheduled');
create type time_source as enum ('claim', 'device', 'manager');
create type stay_problem as enum ('claimed', 'no_check_out', 'too_long', 'overlap');

-- One unbroken time on site, derived from device records and corrections. Its id is that of whichever began it.
create table stays (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  arrival_order bigint generated always as identity,
  in_at timestamptz not null,
  in_source time_source not null,
  out_at timestamptz constraint stay_runs_forward check (out_at >= in_at),
  out_source time_source check ((out_source is null) = (out_at is null)),
  check_out_id uuid,
  -- A claim about that time waits for a decision.
  in_claimed boolean not null,
  out_claimed boolean not null,
  -- The person is on site now. A stay whose check-out is missing has no end, yet is not open.
  open boolean not null check (not open or (out_at is null and not cancelled)),
  cancelled boolean not null,
  approved boolean not null,
  overlapping boolean not null,
  flags text[] not null,
  date date not null,
  -- The first shift that it covers.
  roster_entry_id uuid,
  in_status attendance_status not null,
  out_status attendance_status,
  -- While set, its hours are unsettled.
  problem stay_problem,
  overdue_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, site_id) references sites
);
create unique index one_open_stay on stays (user_id) where open;
create index stays_by_person on stays (user_id, (case when open then 'infinity' else coalesce(out_at, in_at) end));
create index stays_by_date on stays (org_id, date, in_at, id);
create index stays_by_site on stays (org_id, site_id, date, in_at, id);
create index stays_unfinished on stays (org_id, site_id) where open or problem is not null or in_claimed or out_claimed;
create index stays_unended on stays (user_id, in_at) where out_at is null and not cancelled;

-- A stay's time, split among the shifts that it covers, since hours belong to each shift's own date.
create table stay_parts (
  org_id uuid not null,
  stay_id uuid not null,
  position integer not null,
  user_id uuid not null,
  site_id uuid not null,
  roster_entry_id uuid,
  date date not null,
  -- Null while the check-in, or the check-out, is missing or only claimed.
  arrived_at timestamptz,
  left_at timestamptz,
  inside_ms bigint not null,
  outside_ms bigint not null,
  unsettled_ms bigint not null,
  primary key (org_id, stay_id, position),
  foreign key (org_id, stay_id) references stays,
  -- Deferred, because stays are judged again only after a shift has been removed.
  foreign key (org_id, roster_entry_id) references roster_entries deferrable initially deferred
);
create index stay_parts_by_person on stay_parts (user_id, date);
create index stay_parts_by_entry on stay_parts (roster_entry_id) where roster_entry_id is not null;

-- What devices recorded. Only the match with the roster, and the selfie when it expires, ever change.
create table attendance (
  org_id uuid not null,
  id uuid not null,
  stay_id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  arrival_order bigint generated always as identity,
  type attendance_type not null,
  at timestamptz not null,
  received_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  accuracy_m double precision not null,
  distance_m double precision not null,
  fence_lat double precision not null,
  fence_lng double precision not null,
  fence_radius_m integer not null,
  flags text[] not null,
  selfie_path text,
  roster_entry_id uuid,
  status attendance_status not null,
  primary key (org_id, id),
  unique (org_id, stay_id, type),
  foreign key (org_id, stay_id) references stays
);
create index attendance_by_time on attendance (org_id, at, arrival_order);
create index attendance_by_person on attendance (user_id, at, arrival_order);
create index attendance_by_site on attendance (org_id, site_id, at, arrival_order);
create index attendance_with_selfie on attendance (received_at) where selfie_path is not null;

-- A `claim` is the person's own and waits for a manager. The other kinds are a manager's, approved as they are made.
create type correction_kind as enum ('claim', 'entry', 'approval', 'cancellation');
create type correction_status as enum ('pending', 'approved', 'rejected');

create table corrections (
  org_id uuid not null,
  id uuid not null,
  stay_id uuid not null,
  user_id uuid not null,
  site_id uuid not null,
  arrival_order bigint generated always as identity,
  kind correction_kind not null,
  status correction_status not null,
  in_at timestamptz,
  out_at timestamptz,
  reason text not null,
  at timestamptz not null,
  approved_in_at timestamptz,
  approved_out_at timestamptz,
  decided_by uuid check ((decided_by is null) = (status = 'pending')),
  decided_at timestamptz,
  decision_note text not null default '',
  primary key (org_id, id),
  foreign key (org_id, stay_id) references stays deferrable initially deferred,
  foreign key (org_id, decided_by) references users (org_id, id)
);
create unique index one_claimed_check_in on corrections (org_id, stay_id) where status = 'pending' and in_at is not null;
create unique index one_claimed_check_out on corrections (org_id, stay_id) where status = 'pending' and out_at is not null;
create index corrections_by_stay on corrections (org_id, stay_id);
create index corrections_by_status on corrections (org_id, status, arrival_order);
create index corrections_by_person on corrections (user_id, arrival_order);
