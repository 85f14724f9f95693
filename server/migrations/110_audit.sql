create type audit_action as enum ('created', 'changed', 'removed');

create table audit_entries (
  org_id uuid not null references organizations,
  id uuid not null,
  written_order bigint generated always as identity,
  at timestamptz not null,
  actor_id uuid not null,
  action audit_action not null,
  record_type text not null,
  record_id uuid not null,
  site_id uuid,
  label text not null,
  changes jsonb not null,
  primary key (org_id, id),
  foreign key (org_id, actor_id) references users (org_id, id)
);
create index audit_entries_in_order on audit_entries (org_id, written_order);
create index audit_entries_by_type on audit_entries (org_id, record_type, written_order);
create index audit_entries_by_record on audit_entries (record_id, written_order);
create index audit_entries_by_actor on audit_entries (actor_id, written_order);

create function refuse_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'The audit log is append-only.';
end $$;

create trigger audit_entries_append_only before update or delete or truncate on audit_entries
  for each statement execute function refuse_audit_change();

-- The old and new addresses and phones of an entry. They are kept apart so that they can go with the account.
create table audit_contact_details (
  org_id uuid not null,
  entry_id uuid not null,
  user_id uuid not null,
  changes jsonb not null,
  primary key (org_id, entry_id),
  foreign key (org_id, entry_id) references audit_entries,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index audit_contact_details_by_user on audit_contact_details (user_id);
