create type asset_status as enum ('operational', 'needs_attention', 'down', 'retired');

create function random_revision() returns integer language sql return floor(random() * 2147483647);

-- Pads each number to six digits, so that "Lift 2" comes before "Lift 10".
create function natural_order(value text) returns text
  language sql immutable parallel safe
  return regexp_replace(regexp_replace(value, '[0-9]+', '00000\&', 'g'), '0{0,5}([0-9]{6,})', '\1', 'g');

create table assets (
  org_id uuid not null,
  id uuid not null,
  site_id uuid not null,
  code text not null,
  name text not null,
  category text not null default '',
  location text not null default '',
  maker text not null default '',
  model text not null default '',
  serial text not null default '',
  install_date date,
  warranty_date date,
  edited_status asset_status not null default 'operational',
  -- Kept by a trigger on work orders.
  open_urgent_orders integer not null default 0,
  status asset_status not null
    generated always as (case when open_urgent_orders > 0 then 'down' else edited_status end) stored,
  qr_value text not null unique,
  barcode text,
  nfc_uid text,
  labelled_at timestamptz not null,
  sort_name text not null generated always as (natural_order(search_text(name))) stored,
  search text not null
    generated always as (search_text(code || E'\n' || name || E'\n' || serial || E'\n' || location)) stored,
  -- Devices keep assets in 256 chunks, and fetch a chunk again when the sum of its revisions differs.
  chunk smallint not null generated always as (get_byte(uuid_send(id), 15)) stored,
  revision integer not null default random_revision(),
  created_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, site_id) references sites
);
create unique index assets_one_code on assets (org_id, lower(code));
create index assets_by_name on assets (org_id, sort_name, id);
create index assets_by_site on assets (org_id, site_id, sort_name, id);
create index assets_by_status on assets (org_id, status, sort_name, id);
create index assets_by_category on assets (org_id, category, sort_name, id);
create index assets_by_code on assets (org_id, left(natural_order(search_text(code)), 60), sort_name, id);
create index assets_by_location on assets (org_id, left(natural_order(search_text(location)), 60), sort_name, id);
create index assets_to_count on assets (org_id, site_id, status, category);
create index assets_by_chunk on assets (org_id, site_id, chunk) include (revision);
create index assets_by_text on assets using gin (search gin_trgm_ops);

create trigger asset_labels after insert or update of qr_value, barcode, nfc_uid on assets
  for each row execute function keep_labels('asset');

create function revise_asset() returns trigger language plpgsql as $$
begin
  new.revision := random_revision();
  return new;
end $$;
create trigger asset_revision before update on assets for each row execute function revise_asset();
