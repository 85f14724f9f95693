import { beginStay, SAME_ARRIVAL_MS, type StayFacts } from '@keyround/core/attendance/ledger';
import type { AttendanceFlag } from '@keyround/core/attendance/records';
import type { Site } from '@keyround/core/sites/contract';
import { isBefore, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { lookUp } from '../platform/database/lookUp';
import { together } from '../platform/database/together';
import { lockPeople } from '../roster/lockPeople';

export type StoredStay = StayFacts & {
  org_id: string;
  timezone: string;
  /** Its id came from a client, so storing it must never replace another stay. */
  isNew?: true;
};

/** The last moment of the `stays` row, as `stays_by_person` indexes it. */
export const lastMoment = sql<Instant>`(case when stays.open then 'infinity' else coalesce(stays.out_at, stays.in_at) end)`;

export const storedStays = ({ db }: Pick<Context, 'db'>) =>
  db
    .selectFrom('stays')
    .selectAll('stays')
    .select(lookUp('sites', 'timezone', 'stays.site_id').$notNull().as('timezone'))
    .$narrowType<{ flags: AttendanceFlag[] }>()
    .orderBy('in_at')
    .orderBy('arrival_order');

interface Change {
  orgId: string;
  userId: string;
  /** The earliest time that it names. */
  at: Instant;
  /** The stay that it is to, or `unended` for whichever was last left without a check-out. */
  stay?: { id: string } | 'unended';
}

type Reach = Pick<Change, 'orgId' | 'userId'> & {
  since: Instant;
  stayId: string | null;
  unendedBy: Instant | null;
};

// The subqueries hide which values are null, or PostgreSQL would plan again for each call.
const readLedger = compiledOnce((db, { orgId, userId, since, stayId, unendedBy }: Blanks<Reach>) =>
  storedStays({ db })
    .where('user_id', '=', userId)
    .where(
      lastMoment,
      '>=',
      sql<Instant>`least(
      ${since}::timestamptz,
      (select in_at from stays where org_id = ${orgId} and id = (select ${stayId}::uuid)),
      (select max(in_at) from stays where user_id = ${userId} and out_at is null and not cancelled and in_at <= (select ${unendedBy}::timestamptz))
    )`,
    ),
);

/** Locks a person, and reads every stay of theirs that a change could bear on, earliest first. */
export async function openLedger(ctx: Context, change: Change): Promise<StoredStay[]> {
  const { orgId, userId, at, stay } = change;
  const [, ledger] = await together([
    lockPeople(ctx, [userId]),
    readLedger(ctx, {
      orgId,
      userId,
      since: plusMs(at, -SAME_ARRIVAL_MS),
      stayId: typeof stay === 'object' ? stay.id : null,
      unendedBy: stay === 'unended' ? at : null,
    }),
  ]);
  // Whether a stay still overlaps another depends on all that lies within it.
  const reachingBack = ledger.find((stay) => stay.overlapping && isBefore(stay.in_at, at));
  return reachingBack ? openLedger(ctx, { ...change, at: reachingBack.in_at }) : ledger;
}

export const newStay = (
  ledger: StoredStay[],
  site: Site,
  start: Pick<StayFacts, 'id' | 'user_id' | 'in_at' | 'in_source'>,
): StoredStay => ({
  ...beginStay(ledger, { ...start, site_id: site.id }),
  org_id: site.org_id,
  timezone: site.timezone,
  isNew: true,
});
