create type label_owner as enum ('asset', 'checkpoint');
create type label_method as enum ('qr', 'nfc');

-- Every code that has ever been on an asset or checkpoint. Only `keep_labels` writes here.
create table labels (
  org_id uuid not null references organizations,
  id bigint generated always as identity,
  method label_method not null,
  value text not null,
  owner_kind label_owner not null,
  owner_id uuid not null,
  created_at timestamptz not null,
  revoked_at timestamptz,
  primary key (org_id, id)
);
create unique index labels_one_owner on labels (org_id, value, method) where revoked_at is null;
create index labels_revoked on labels (org_id, value, method) where revoked_at is not null;

-- For a table with qr_value, barcode, nfc_uid and labelled_at. Its argument is the kind of owner.
create function keep_labels() returns trigger language plpgsql as $$
declare
  label record;
begin
  for label in
    select * from (values
      ('qr'::label_method, old.qr_value, new.qr_value),
      ('qr', old.barcode, new.barcode),
      ('nfc', old.nfc_uid, new.nfc_uid)
    ) as slot (method, was, becomes)
    where was is distinct from becomes
  loop
    if label.was is not null then
      update labels set revoked_at = new.labelled_at
      where org_id = new.org_id and value = label.was and method = label.method and revoked_at is null;
    end if;
    if label.becomes is not null then
      insert into labels (org_id, method, value, owner_kind, owner_id, created_at)
      values (new.org_id, label.method, label.becomes, tg_argv[0]::label_owner, new.id, new.labelled_at);
    end if;
  end loop;
  return null;
end $$;
