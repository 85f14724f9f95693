import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';

const lock = compiledOnce(
  (_db, { ids }: Blanks<{ ids: string[] }>) =>
    sql`select pg_advisory_xact_lock(hashtextextended('hours:' || id, 0)) from unnest(${ids}::text[]) as id`,
);

/** One transaction at a time may change a person's shifts, leave or stays, since each is judged by the others. */
export const lockPeople = (ctx: Context, userIds: string[]) =>
  lock(ctx, { ids: [...new Set(userIds)].sort() });
