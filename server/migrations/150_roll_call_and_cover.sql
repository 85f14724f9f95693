create table evacuations (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  started_by uuid not null,
  started_at timestamptz not null,
  ended_by uuid,
  ended_at timestamptz check ((ended_at is null) = (ended_by is null)),
  note text not null default '',
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, started_by) references users (org_id, id),
  foreign key (org_id, ended_by) references users (org_id, id)
);
create unique index one_evacuation_under_way on evacuations (org_id, site_id) where ended_at is null;
create index evacuations_by_start on evacuations (org_id, started_at, id);

create table evacuees (
  org_id uuid not null,
  evacuation_id uuid not null,
  user_id uuid not null,
  role user_role not null,
  -- Null for someone who was expected on site, but had no check-in.
  stay_id uuid,
  last_seen jsonb,
  accounted_for boolean not null default false,
  -- The latest tick, or the taking back of one.
  marked_by uuid,
  marked_at timestamptz,
  primary key (org_id, evacuation_id, user_id),
  foreign key (org_id, evacuation_id) references evacuations,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, stay_id) references stays,
  foreign key (org_id, marked_by) references users (org_id, id)
);

-- Whether a shift lacks its person is derived. Only what was said and done about it is stored.
alter table roster_entries
  -- The site's managers hold a notice about it.
  add cover_asked boolean not null default false,
  add cover_settled_by uuid,
  add cover_settled_at timestamptz,
  -- The shift of whoever covers. Settled without one is dismissed.
  add cover_entry_id uuid,
  add foreign key (org_id, cover_settled_by) references users (org_id, id),
  add foreign key (org_id, cover_entry_id) references roster_entries deferrable initially deferred;
create index roster_entries_awaiting_cover on roster_entries (org_id, site_id)
  where cover_asked and cover_settled_at is null;
create index roster_entries_on_leave on roster_entries (org_id, ends_at) where on_leave;
create index roster_entries_by_cover on roster_entries (org_id, cover_entry_id) where cover_entry_id is not null;

create index notices_asking_for_cover on notices (record_id) where kind in ('no_show', 'leave_uncovered');
