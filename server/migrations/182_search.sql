-- A search that walks an index reads the text there, and never visits the rows that it passes over.
-- An index entry has a size limit, so a long text is left out and looked up.
alter table assets add search_if_short text generated always as (
  case when octet_length(code || name || serial || location) <= 240
    then search_text(code || E'\n' || name || E'\n' || serial || E'\n' || location) end
) stored;
create function search_of_asset(organization uuid, asset uuid) returns text language sql stable cost 1
  return (select search from assets where org_id = organization and id = asset);

drop index assets_by_name, assets_by_site;
create index assets_by_name on assets (org_id, sort_name, id) include (site_id, search_if_short);
create index assets_by_site on assets (org_id, site_id, sort_name, id) include (search_if_short);
create index assets_with_text on assets (org_id, id) include (search_if_short, code, name);

-- Assets of one kind lie together in the order of names, so a walk in that order finds them late.
create function word_at(name text, place integer) returns text language sql immutable parallel safe
  return left(split_part(name, ' ', place), 20);
create index assets_by_first_word on assets (org_id, (word_at(sort_name, 1) collate "C"), sort_name, id) include (site_id);
create index assets_by_second_word on assets (org_id, (word_at(sort_name, 2) collate "C"), sort_name, id) include (site_id);

-- The newest open orders are not yet overdue, and are passed over in the index.
drop index open_work_orders;
create index open_work_orders on work_orders (org_id, number, coalesce(due_at, 'infinity'))
  include (site_id, assignee_id, due_at, priority, closed_at) where closed_at is null;
