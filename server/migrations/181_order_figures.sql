create index open_work_orders_by_site on work_orders (org_id, site_id, number)
  include (assignee_id, due_at, priority, closed_at) where closed_at is null;

-- A year's totals are read from the index alone.
drop index completed_work_orders;
create index completed_work_orders on work_orders (org_id, completed_at, number)
  include (site_id, asset_id, created_at, labour_hours, parts_cost, cost) where completed_at is not null;
