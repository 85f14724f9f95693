-- What an import knows of someone who has yet to join. It becomes theirs when they do.
alter table invites
  add name text not null default '',
  add phone text not null default '',
  add staff_number text not null default '',
  add labour_rate numeric check (labour_rate >= 0);
