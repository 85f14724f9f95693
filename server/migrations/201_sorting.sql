-- What the managers' tables sort by, where no earlier index serves.

create index stays_by_length on stays (org_id, coalesce(out_at - in_at, interval '0'), id);
-- As `statusRank` in server/src/attendance/stayOrders.ts.
create index stays_by_status on stays (org_id, (case
  when cancelled then 8
  when in_claimed or out_claimed or problem = 'claimed' then 0
  when problem = 'no_check_out' then 1
  when problem = 'too_long' then 2
  when problem = 'overlap' then 3
  when in_status = 'late' then 4
  when in_status = 'unscheduled' or out_status = 'unscheduled' then 6
  when out_status = 'early_leave' then 5
  else 7
end), date, in_at, id) where not open;

create index patrol_runs_unwalked on patrol_runs (org_id, listed_at, id) where guard_id is null;

create index requests_by_place on service_requests (org_id, left(natural_order(search_text(location)), 60), created_at, id);
create index requests_by_rating on service_requests (org_id, coalesce(rating, 6), created_at, id);

create index audit_entries_by_action on audit_entries (org_id, action, written_order);

create index alerts_by_acknowledger on alerts (org_id, ack_by, received_at, id);
create index alerts_by_wait on alerts (org_id, coalesce(ack_at - received_at, interval '100 years'), id);
create index alerts_by_status on alerts (org_id, status, received_at, id);
