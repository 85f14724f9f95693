import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context } from '../context';

/** Work that is retried until it succeeds, with its payload. A feature adds its own to this interface. */
export interface Jobs {
  sendMail: { sealed: string; staleAt?: Instant };
}

/** About a week, since `tendQueue` keeps tries half a minute apart. */
const MAX_ATTEMPTS = 20_000;

/** Queues a job in the caller's transaction, so it exists exactly when the write does. Lower priorities go first. */
export async function enqueue<Name extends keyof Jobs>(
  { db }: Context,
  name: Name,
  payload: Jobs[Name],
  priority = 0,
) {
  await sql`
    select 1 from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, priority => ${priority}::integer, max_attempts => ${sql.lit(MAX_ATTEMPTS)}
    )`.execute(db);
}
