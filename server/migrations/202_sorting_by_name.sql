-- For sorting a few sites' stays by name, which asks of each person whether they have any there.
create index stays_by_site_and_person on stays (site_id, user_id);

create index work_orders_without_asset on work_orders (org_id, number) where asset_id is null;
