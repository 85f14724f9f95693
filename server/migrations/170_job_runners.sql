-- Each instance's job runner says here that it is alive. The jobs of one that falls silent are handed to the others.
create table job_runners (
  id text primary key,
  seen_at timestamptz not null
);
