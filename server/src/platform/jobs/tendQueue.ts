import { sql } from 'kysely';
import type { Database } from '../database/connect';

// The queue keeps its times by the database's clock, so these do too.
const SILENT_FOR = sql`interval '15 seconds'`;
const LONGEST_BACK_OFF = sql`interval '30 seconds'`;

/** Mends what graphile-worker would leave for hours. Every instance does it, every few seconds. */
export async function tendQueue(db: Database, runnerId: string) {
  await sql`
    with silent as (delete from job_runners where seen_at < now() - ${SILENT_FOR} and id <> ${runnerId})
    insert into job_runners values (${runnerId}, now()) on conflict (id) do update set seen_at = now()
  `.execute(db);

  // A killed runner's jobs would stay locked for 4 hours, and after a long outage mail would wait up to 6.
  const abandoned = sql`locked_at < now() - ${SILENT_FOR} and locked_by not in (select id from job_runners)`;
  const backedOff = sql`attempts > 0 and attempts < max_attempts and run_at > now() + ${LONGEST_BACK_OFF}`;
  const spent = sql`attempts >= max_attempts and locked_at is null`;
  await sql`
    select
      graphile_worker.force_unlock_workers(abandoned),
      (select count(*) from graphile_worker.reschedule_jobs(backed_off, run_at => now() + ${LONGEST_BACK_OFF})),
      (select count(*) from graphile_worker.complete_jobs(spent))
    from (
      select
        array_agg(distinct locked_by) filter (where ${abandoned}) as abandoned,
        array_agg(id) filter (where ${backedOff}) as backed_off,
        array_agg(id) filter (where ${spent}) as spent
      from graphile_worker.jobs
    ) as found
  `.execute(db);
}
