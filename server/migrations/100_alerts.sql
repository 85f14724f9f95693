create type push_platform as enum ('android', 'ios');

-- A token goes with its session, so a phone that was signed out gets nothing more.
create table push_tokens (
  token text primary key,
  platform push_platform not null,
  session_id uuid not null unique references sessions on delete cascade
);

-- `kind` is text, so that a new kind needs no migration. `details` fills in its wording.
create table notices (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null,
  site_id uuid,
  kind text not null,
  record_id uuid not null,
  details jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index notices_by_user on notices (user_id, position);
create index notices_unread on notices (user_id, position) where read_at is null;

create table notice_mutes (
  user_id uuid not null references users on delete cascade,
  kind text not null,
  primary key (user_id, kind)
);

create type alert_status as enum ('active', 'acknowledged', 'resolved');
create type alert_event_kind as enum ('raised', 'raised_again', 'located', 'safe', 'sent', 'acknowledged', 'resolved');
create type alert_way as enum ('screen', 'push', 'mail');

create table alerts (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  site_id uuid,
  drill boolean not null default false,
  status alert_status not null default 'active',
  -- The first and the latest hold, by the device's clock. Every other time here is by the server's.
  at timestamptz not null,
  last_held_at timestamptz not null,
  raised_at timestamptz not null,
  received_at timestamptz not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  located_at timestamptz,
  safe_at timestamptz,
  ack_by uuid,
  ack_at timestamptz,
  resolved_by uuid,
  resolved_at timestamptz,
  sends integer not null default 0,
  next_send_at timestamptz,
  -- Until then, one instance is making the send that is due.
  leased_until timestamptz,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, ack_by) references users (org_id, id),
  foreign key (org_id, resolved_by) references users (org_id, id),
  foreign key (org_id, site_id) references sites,
  constraint active_alerts_are_sent check ((status = 'active') = (next_send_at is not null))
);
create unique index one_open_alert_each on alerts (user_id) where status <> 'resolved' and not drill;
create index alerts_by_time on alerts (org_id, received_at, id);
create index alerts_by_site on alerts (org_id, site_id, received_at, id);
create index alerts_by_user on alerts (user_id, received_at, id);
create index alerts_open on alerts (org_id) where status <> 'resolved';
create index alerts_due on alerts (next_send_at) where next_send_at is not null;

create table alert_events (
  org_id uuid not null,
  alert_id uuid not null,
  position bigint generated always as identity,
  kind alert_event_kind not null,
  at timestamptz not null,
  user_id uuid,
  note text not null default '',
  primary key (org_id, alert_id, position),
  foreign key (org_id, alert_id) references alerts,
  foreign key (org_id, user_id) references users (org_id, id)
);

-- One row for each way by which a person was tried. `reached_at` is the first time that it worked.
create table alert_reaches (
  org_id uuid not null,
  alert_id uuid not null,
  user_id uuid not null,
  way alert_way not null,
  reached_at timestamptz,
  primary key (org_id, alert_id, user_id, way),
  foreign key (org_id, alert_id) references alerts,
  foreign key (org_id, user_id) references users (org_id, id)
);

-- Every notice for managers, and every SOS, looks for these few among all of an organization's people.
create index users_who_manage on users (org_id, role) where role in ('admin', 'supervisor');
