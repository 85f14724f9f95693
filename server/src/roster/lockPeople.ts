import { sql } from 'kysely';
import type { Context } from '../platform/context';

/** One transaction at a time may change a person's shifts, leave or stays, since each is judged by the others. */
export async function lockPeople({ db }: Context, userIds: string[]) {
  const inOrder = [...new Set(userIds)].sort();
  await sql`select pg_advisory_xact_lock(hashtextextended('hours:' || id, 0)) from unnest(${inOrder}::text[]) as id`.execute(
    db,
  );
}
