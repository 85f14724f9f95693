create index stay_parts_by_site on stay_parts (org_id, site_id, date)
  include (roster_entry_id, inside_ms, outside_ms, unsettled_ms);
create index stays_unscheduled on stays (org_id, date, in_at, id) where roster_entry_id is null and not cancelled;
