create type stock_move_kind as enum ('opening', 'adjustment', 'used', 'returned');
create type work_order_status as enum ('open', 'assigned', 'in_progress', 'on_hold', 'done', 'cancelled');
create type work_order_priority as enum ('low', 'medium', 'high', 'urgent');
create type work_order_source as enum ('manual', 'pm', 'request', 'incident');
create type work_order_event_kind as enum (
  'created', 'assigned', 'unassigned', 'in_progress', 'on_hold', 'done', 'cancelled',
  'comment', 'edited', 'hours', 'part', 'step', 'follow_up'
);
create type interval_unit as enum ('day', 'week', 'month');

create table parts (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  sku text not null,
  unit text not null,
  qty numeric not null check (qty >= 0),
  min_qty numeric not null check (min_qty >= 0),
  unit_cost numeric not null check (unit_cost >= 0),
  archived boolean not null default false,
  low_stock boolean not null generated always as (qty < min_qty and not archived) stored,
  sort_name text not null generated always as (search_text(name)) stored,
  search text not null generated always as (search_text(name || ' ' || sku)) stored,
  primary key (org_id, id)
);
create unique index one_part_per_sku on parts (org_id, lower(sku));
create index parts_by_name on parts (org_id, sort_name, id);
create index low_parts on parts (org_id, sort_name, id) where low_stock;

create table pm_plans (
  org_id uuid not null,
  id uuid not null,
  asset_id uuid not null,
  task text not null,
  sort_task text not null generated always as (search_text(left(task, 200))) stored,
  interval_unit interval_unit not null,
  interval_count integer not null check (interval_count between 1 and 365),
  next_due date not null,
  -- The day of the month that a monthly plan goes back to after a shorter month.
  anchor_day integer not null,
  priority work_order_priority not null default 'medium',
  assignee_id uuid,
  checklist jsonb not null default '[]',
  active boolean not null default true,
  created_by uuid not null,
  primary key (org_id, id),
  foreign key (org_id, asset_id) references assets,
  foreign key (org_id, assignee_id) references users (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id)
);
create index pm_plans_by_due on pm_plans (org_id, next_due, id);
create index pm_plans_by_asset on pm_plans (org_id, asset_id);

-- Each organization numbers its orders from a sequence of its own. A counter row would make creates wait for each other.
create schema order_numbers;

create function keep_order_numbers() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    execute format('create sequence order_numbers.%I as integer start 1001', new.id);
  else
    execute format('drop sequence order_numbers.%I', old.id);
  end if;
  return null;
end $$;
create trigger order_numbers after insert or delete on organizations for each row execute function keep_order_numbers();

create function next_order_number(org_id uuid) returns integer language sql
  return nextval(format('order_numbers.%I', org_id)::regclass);

create table work_orders (
  org_id uuid not null,
  id uuid not null,
  number integer not null,
  site_id uuid not null,
  asset_id uuid,
  source work_order_source not null default 'manual',
  source_id uuid,
  title text not null,
  sort_title text not null generated always as (search_text(title)) stored,
  description text not null default '',
  priority work_order_priority not null,
  status work_order_status not null,
  assignee_id uuid,
  due_at timestamptz,
  -- Set where `due_at` stands for the end of this day.
  due_date date,
  -- What its plan asked for. Editing the due date leaves these, so compliance can't be mended afterwards.
  plan_date date,
  plan_due_at timestamptz,
  skipped_dates integer not null default 0,
  checklist jsonb not null default '[]',
  origins jsonb not null default '[]',
  labour_hours numeric not null default 0 check (labour_hours >= 0),
  -- Null until hours are first logged.
  labour_rate numeric check (labour_rate >= 0),
  -- Both come from core/src/workOrders/cost.ts. Reports add them up.
  parts_cost numeric not null default 0,
  cost numeric not null default 0,
  created_by uuid not null,
  created_at timestamptz not null,
  started_at timestamptz,
  closed_at timestamptz,
  completed_at timestamptz generated always as (case when status = 'done' then closed_at end) stored,
  primary key (org_id, id),
  unique (org_id, number),
  check ((closed_at is null) = (status not in ('done', 'cancelled'))),
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, asset_id) references assets,
  foreign key (org_id, assignee_id) references users (org_id, id),
  foreign key (org_id, created_by) references users (org_id, id)
);
create unique index one_order_per_plan_date on work_orders (org_id, source_id, plan_date) where source_id is not null;
create index work_orders_by_site on work_orders (org_id, site_id, number);
create index work_orders_by_assignee on work_orders (org_id, assignee_id, number);
create index work_orders_by_asset on work_orders (org_id, asset_id, number) where asset_id is not null;
create index work_orders_by_status on work_orders (org_id, status, number);
create index work_orders_by_source on work_orders (org_id, source, number);
create index work_orders_by_creation on work_orders (org_id, created_at, number) include (site_id);
create index work_orders_by_priority on work_orders (org_id, priority, number);
create index work_orders_by_due on work_orders (org_id, coalesce(due_at, 'infinity'), number);
create index work_orders_by_title on work_orders (org_id, sort_title, number);
create index work_orders_by_cost on work_orders (org_id, cost, number);
create index work_orders_by_words on work_orders using gin (sort_title gin_trgm_ops);
create index open_work_orders on work_orders (org_id, number)
  include (site_id, assignee_id, due_at, priority, closed_at) where closed_at is null;
create index open_work_orders_by_due on work_orders (org_id, coalesce(due_at, 'infinity'), number) where closed_at is null;
create index open_work_orders_by_priority on work_orders (org_id, priority, number) where closed_at is null;
create index own_work_orders on work_orders (org_id, assignee_id, closed_at);
create index completed_work_orders on work_orders (org_id, completed_at, number) where completed_at is not null;
create index planned_work_orders on work_orders (org_id, plan_date, number) include (site_id, plan_due_at, completed_at)
  where plan_date is not null;

create function count_urgent_orders() returns trigger language plpgsql as $$
declare
  released uuid := case when old.priority = 'urgent' and old.closed_at is null then old.asset_id end;
  held uuid := case when new.priority = 'urgent' and new.closed_at is null then new.asset_id end;
begin
  if released is distinct from held then
    update assets set open_urgent_orders = open_urgent_orders + case when id = held then 1 else -1 end
      where org_id = new.org_id and id in (released, held);
  end if;
  return null;
end $$;
create trigger urgent_order_created after insert on work_orders
  for each row when (new.priority = 'urgent') execute function count_urgent_orders();
create trigger urgent_order_changed after update of priority, closed_at, asset_id on work_orders
  for each row when ('urgent' in (old.priority, new.priority)) execute function count_urgent_orders();

-- The timeline. An event of kind `hours` is also the labour entry.
create table work_order_events (
  org_id uuid not null,
  id uuid not null,
  work_order_id uuid not null,
  position bigint generated always as identity,
  kind work_order_event_kind not null,
  note text not null default '',
  detail jsonb not null default '{}',
  after_close boolean not null default false,
  flags text[] not null default '{}',
  -- Null for the plans' job.
  user_id uuid,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, work_order_id) references work_orders,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index work_order_events_by_order on work_order_events (org_id, work_order_id);

create table part_usages (
  org_id uuid not null,
  id uuid not null,
  work_order_id uuid not null,
  position bigint generated always as identity,
  part_id uuid not null,
  -- What has not been returned.
  qty numeric not null check (qty >= 0),
  unit_cost numeric not null,
  primary key (org_id, id),
  foreign key (org_id, work_order_id) references work_orders,
  foreign key (org_id, part_id) references parts
);
create index part_usages_by_order on part_usages (org_id, work_order_id);

create table stock_moves (
  org_id uuid not null,
  id uuid not null,
  part_id uuid not null,
  position bigint generated always as identity,
  kind stock_move_kind not null,
  delta numeric not null,
  qty_after numeric not null,
  reason text not null,
  work_order_id uuid,
  user_id uuid not null,
  at timestamptz not null,
  primary key (org_id, id),
  foreign key (org_id, part_id) references parts,
  foreign key (org_id, work_order_id) references work_orders,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index stock_moves_by_part on stock_moves (org_id, part_id, position);
