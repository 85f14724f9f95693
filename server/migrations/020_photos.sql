create type photo_owner as enum
  ('asset', 'attendance', 'work_order', 'work_order_event', 'patrol_skip', 'incident', 'request');

-- A removed photo keeps its row, so that its number, and with it its path, is never given to another.
create table photos (
  org_id uuid not null references organizations,
  id uuid not null,
  owner_kind photo_owner not null,
  owner_id uuid not null,
  number integer not null,
  path text not null,
  width integer not null,
  height integer not null,
  created_at timestamptz not null,
  removed_at timestamptz,
  primary key (org_id, id),
  unique (org_id, owner_id, owner_kind, number)
);
