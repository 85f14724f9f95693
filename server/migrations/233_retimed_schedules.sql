-- When times last moved, so that a record made before then and synced after can be flagged.
alter table roster_entries add column retimed_at timestamptz;
alter table routes add column retimed_at timestamptz;
