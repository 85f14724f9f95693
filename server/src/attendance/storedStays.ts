import { beginStay, SAME_ARRIVAL_MS, type StayFacts } from '@keyround/core/attendance/ledger';
import type { AttendanceFlag } from '@keyround/core/attendance/records';
import type { Site } from '@keyround/core/sites/contract';
import { isBefore, plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { lockPeople } from '../roster/lockPeople';

export type StoredStay = StayFacts & {
  org_id: string;
  timezone: string;
  /** Its id came from a client, so storing it must never replace another stay. */
  isNew?: true;
};

/** The last moment of the `stays` row, as `stays_by_person` indexes it. */
export const lastMoment = sql<Instant>`(case when stays.open then 'infinity' else coalesce(stays.out_at, stays.in_at) end)`;

export const storedStays = ({ db }: Context) =>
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

function startOf({ orgId, userId, at, stay }: Change) {
  if (!stay) return sql`null`;
  return stay === 'unended'
    ? sql`(select max(in_at) from stays where user_id = ${userId} and out_at is null and not cancelled and in_at <= ${at})`
    : sql`(select in_at from stays where org_id = ${orgId} and id = ${stay.id})`;
}

/** Locks a person, and reads every stay of theirs that a change could bear on, earliest first. */
export async function openLedger(ctx: Context, change: Change): Promise<StoredStay[]> {
  await lockPeople(ctx, [change.userId]);
  const since = sql<Instant>`least(${plusMs(change.at, -SAME_ARRIVAL_MS)}::timestamptz, ${startOf(change)})`;
  const ledger = await storedStays(ctx)
    .where('user_id', '=', change.userId)
    .where(lastMoment, '>=', since)
    .execute();
  // Whether a stay still overlaps another depends on all that lies within it.
  const reachingBack = ledger.find((stay) => stay.overlapping && isBefore(stay.in_at, change.at));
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
