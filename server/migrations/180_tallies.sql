-- Every large figure of the Overview and the reports is tallied. What a record adds is said once, by its `tallies_of`.
-- A `status` is whatever is counted, which may also be a length of time.
alter table tally_changes alter subject type text, alter count type bigint;
alter table site_tallies alter subject type text, alter count type bigint;
alter table organization_tallies alter subject type text, alter count type bigint;
drop type tally_subject;
drop function tally_run cascade;

-- Someone who stays on for a further shift arrives for it when it starts, so an arrival may lie after `arrived_by`.
create function shift_state(
  starts_at timestamptz, grace_min integer, arrived_at timestamptz, on_leave boolean, now timestamptz, arrived_by timestamptz
) returns text language sql stable parallel safe return case
  when arrived_at >= starts_at + (grace_min * 60 + 1) * interval '1 second' then 'late'
  when arrived_at <= arrived_by then 'present'
  when on_leave then 'on_leave'
  when now >= starts_at + (grace_min * 60 + 1) * interval '1 second' then 'absent'
  else 'due'
end;

create function left_early(ends_at timestamptz, grace_min integer, left_at timestamptz) returns boolean
  language sql stable parallel safe return left_at < ends_at - grace_min * interval '1 minute';

create function shift_tallies(entry roster_entries, now timestamptz, arrived_by timestamptz)
returns table (status text, count bigint) language sql stable as $$
  select counted.*
  from shift_state(entry.starts_at, entry.grace_min, entry.arrived_at, entry.on_leave, now, arrived_by) as state, lateral (values
    (state, 1),
    ('left_early', left_early(entry.ends_at, entry.grace_min, entry.left_at)::integer),
    ('scheduled_ms', case when state <> 'on_leave' then (date_part('epoch', entry.ends_at - entry.starts_at) * 1000)::bigint end)
  ) as counted
$$;

create type tally as (subject text, date date, status text, count bigint);

create function tallies_of(asset assets) returns setof tally language sql stable as $$
  values ('asset', date 'infinity', asset.status::text, 1::bigint)
$$;

-- As it will stand when its day is long past.
create function tallies_of(entry roster_entries) returns setof tally language sql stable as $$
  select 'shift', entry.date, status, count from shift_tallies(entry, 'infinity', 'infinity')
$$;

create function tallies_of(part stay_parts) returns setof tally language sql stable as $$
  values ('time_on_site', part.date, 'worked_ms', part.inside_ms + part.outside_ms),
    ('time_on_site', part.date, 'unsettled_ms', part.unsettled_ms),
    ('time_on_shift', part.date, 'covered_ms', case when part.roster_entry_id is not null then part.inside_ms end)
$$;

create function tallies_of(run patrol_runs) returns setof tally language sql stable as $$
  values (case when run.scheduled_at is null then 'extra_run' else 'scheduled_run' end, run.date, run.status::text, 1::bigint),
    ('doubted_run', run.date, 'suspect', run.suspect::integer),
    ('doubted_run', run.date, 'unverified', run.unverified::integer)
$$;

-- An open order is dated by the day, in UTC, on which it falls due.
create function tallies_of(work work_orders) returns setof tally language sql stable as $$
  values (
    'open_order', coalesce((work.due_at at time zone 'UTC')::date, 'infinity'),
    case when work.assignee_id is null then 'unassigned' else 'assigned' end, (work.closed_at is null)::integer::bigint
  ), (
    'planned_order', work.plan_date,
    case when work.completed_at <= work.plan_due_at then 'on_time' else 'missed' end, (work.plan_date is not null)::integer
  )
$$;

create function tallies_of(incident incidents) returns setof tally language sql stable as $$
  values ('open_incident', date 'infinity', incident.severity::text, (incident.status <> 'closed')::integer::bigint)
$$;

drop function tally_asset cascade;
create function tally_change() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    insert into tally_changes select new.org_id, subject, new.site_id, date, status, count from tallies_of(new) where count <> 0;
    return null;
  end if;
  insert into tally_changes
    select old.org_id, subject, site_id, date, status, sum(count)
    from (
      select old.site_id, subject, date, status, -count as count from tallies_of(old)
      union all
      select new.site_id, subject, date, status, count from tallies_of(new) where tg_op = 'UPDATE'
    ) as change (site_id)
    group by subject, site_id, date, status having sum(count) <> 0;
  return null;
end $$;

create trigger tallied after insert or delete or update of site_id, edited_status, open_urgent_orders on assets
  for each row execute function tally_change();
create trigger tallied after insert or delete or update on roster_entries for each row execute function tally_change();
create trigger tallied after insert or delete or update on stay_parts for each row execute function tally_change();
create trigger tallied after insert or delete or update on patrol_runs for each row execute function tally_change();
create trigger tallied after insert or delete or update on work_orders for each row execute function tally_change();
create trigger tallied after insert or delete or update on incidents for each row execute function tally_change();

-- Counts afresh every table that has the trigger. Writes wait meanwhile, and the next sweep folds the result.
create procedure recount_tallies() language plpgsql as $$
declare
  counted regclass;
begin
  truncate tally_changes, site_tallies, organization_tallies;
  for counted in select tgrelid from pg_trigger where tgfoid = 'tally_change'::regproc loop
    execute format(
      'insert into tally_changes
        select org_id, tally.subject, site_id, tally.date, tally.status, sum(tally.count)
        from %s as stored, tallies_of(stored) as tally where tally.count <> 0 group by 1, 2, 3, 4, 5',
      counted
    );
  end loop;
end $$;
call recount_tallies();

create index spent_site_tallies on site_tallies (org_id) where count = 0;
create index spent_organization_tallies on organization_tallies (org_id) where count = 0;
