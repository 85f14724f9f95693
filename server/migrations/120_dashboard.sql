-- Assets and scheduled runs are too many to count on every read, so they are tallied by site, date and status.
-- A write only appends to tally_changes, and so waits for no other. A sweep folds those rows into the two tables of
-- totals, and a read adds whatever has not been folded yet.
create type tally_subject as enum ('asset', 'scheduled_run');

create table tally_changes (
  org_id uuid not null,
  subject tally_subject not null,
  site_id uuid not null,
  -- Infinity for assets, which belong to no date.
  date date not null,
  status text not null,
  count integer not null
);
create index tally_changes_by_subject on tally_changes (org_id, subject);

create table site_tallies (like tally_changes, primary key (org_id, subject, site_id, date, status) include (count));

create table organization_tallies (
  org_id uuid not null,
  subject tally_subject not null,
  date date not null,
  status text not null,
  count integer not null,
  primary key (org_id, subject, date, status) include (count)
);

create function tally_asset() returns trigger language plpgsql as $$
begin
  insert into tally_changes
    select org_id, 'asset', site_id, 'infinity', status, count
    from (
      values (old.org_id, old.site_id, old.status, -1), (new.org_id, new.site_id, new.status, 1)
    ) as change (org_id, site_id, status, count)
    where org_id is not null;
  return null;
end $$;
create trigger asset_tallied after insert or delete on assets for each row execute function tally_asset();
create trigger asset_tallied_again after update on assets
  for each row when ((old.site_id, old.status) <> (new.site_id, new.status)) execute function tally_asset();

create function tally_run() returns trigger language plpgsql as $$
begin
  insert into tally_changes
    select org_id, 'scheduled_run', site_id, date, status, count
    from (
      values (old.org_id, old.site_id, old.date, old.status, old.scheduled_at, -1),
        (new.org_id, new.site_id, new.date, new.status, new.scheduled_at, 1)
    ) as change (org_id, site_id, date, status, scheduled_at, count)
    where scheduled_at is not null;
  return null;
end $$;
create trigger run_tallied after insert or delete on patrol_runs for each row execute function tally_run();
create trigger run_tallied_again after update on patrol_runs
  for each row
  when ((old.site_id, old.date, old.status, old.scheduled_at) is distinct from (new.site_id, new.date, new.status, new.scheduled_at))
  execute function tally_run();

create index closed_work_orders on work_orders (org_id, closed_at)
  include (site_id, created_at, completed_at, asset_id, cost) where closed_at is not null;
create index requests_rated on service_requests (org_id, date) include (site_id, rating) where rating is not null;
