create type site_note_kind as enum ('standing', 'handover');

-- A standing note holds until a manager removes it. A handover note is from one shift to the next.
create table site_notes (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  kind site_note_kind not null,
  text text not null,
  -- These two are of the latest wording.
  author_id uuid not null,
  at timestamptz not null,
  archived boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, author_id) references users (org_id, id)
);
create index site_notes_by_site on site_notes (org_id, site_id, kind, at, id) where not archived;
create index standing_notes on site_notes (org_id, site_id) where kind = 'standing' and not archived;

create table site_note_reads (
  org_id uuid not null,
  note_id uuid not null,
  user_id uuid not null,
  at timestamptz not null,
  primary key (org_id, note_id, user_id),
  foreign key (org_id, note_id) references site_notes,
  foreign key (org_id, user_id) references users (org_id, id)
);
