alter table request_steps
  add column id uuid not null default gen_random_uuid(),
  -- A correction is a message of its own, so that its reader is told again.
  add column corrects_id uuid;
