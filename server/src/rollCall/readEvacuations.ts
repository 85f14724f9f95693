import type { Received } from '@keyround/core/api/contract';
import type { Evacuation, Evacuee } from '@keyround/core/rollCall/records';
import { sql, type NotNull } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';
import { lastSeenOnRoll, mayBeInside, type Place } from './roll';

export const visibleEvacuations = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('evacuations')
    .selectAll()
    .select([
      lookUp('users', 'name', 'evacuations.started_by').$notNull().as('started_by_name'),
      lookUp('users', 'name', 'evacuations.ended_by').as('ended_by_name'),
    ])
    .where(atOwnSites(caller, 'evacuations'));

/** Until it ends, its stored roll is joined by whoever turns out to be inside. */
async function withPeople({ db, now }: Context, evacuation: Omit<Evacuation, 'people'> & Place) {
  const { org_id, id, site_id, started_at, ended_at } = evacuation;
  const stored = sql`(select * from evacuees where org_id = ${org_id} and evacuation_id = ${id})`;
  const soFar = sql`(
    select ${org_id}::uuid as org_id, ${site_id}::uuid as site_id, ${started_at}::timestamptz as started_at, user_id,
      coalesce(stored.role, inside.role) as role, coalesce(inside.stay_id, stored.stay_id) as stay_id,
      accounted_for is true as accounted_for, marked_by, marked_at
    from ${stored} as stored full join ${mayBeInside(evacuation, now)} as inside using (user_id)
  )`;
  const { rows: people } = await sql<Evacuee>`
    select roll.user_id, users.name, roll.role, users.phone, accounted_for, marked_at,
      ${lookUp('users', 'name', 'roll.marked_by')} as marked_by_name,
      ${ended_at ? sql`roll.last_seen` : lastSeenOnRoll} as last_seen,
      stays.in_at as since, case when stays.out_at <= ${ended_at ?? 'infinity'} then stays.out_at end as left_at
    from ${ended_at ? stored : soFar} as roll
      join users on users.id = roll.user_id
      left join stays on stays.org_id = roll.org_id and stays.id = roll.stay_id
    order by users.sort_name, users.id`.execute(db);
  return { ...evacuation, people };
}

export const getEvacuation = async (ctx: MemberContext, { id }: { id: string }) =>
  withPeople(ctx, await visibleEvacuations(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound));

export async function getMyEvacuations(ctx: MemberContext) {
  const underWay = await visibleEvacuations(ctx).where('ended_at', 'is', null).orderBy('site_id').execute();
  return { evacuations: await Promise.all(underWay.map((each) => withPeople(ctx, each))) };
}

export function listEvacuations(ctx: MemberContext, input: Received<'listEvacuations'>) {
  const itsPeople = sql`from evacuees where org_id = evacuations.org_id and evacuation_id = evacuations.id`;
  const ended = visibleEvacuations(ctx)
    .select([
      sql<number>`(select count(*) ${itsPeople})`.as('headcount'),
      sql<number>`(select count(*) ${itsPeople} and accounted_for)`.as('accounted_for'),
    ])
    .where('ended_at', 'is not', null)
    .$narrowType<{ ended_at: NotNull }>()
    .where(matching({ site_id: input.site_id }));
  const sortKeys = {
    time: [],
    started_by: [lookUp('users', 'sort_name', 'evacuations.started_by')],
    length: [sql`ended_at - started_at`],
    missing: [sql`(select count(*) ${itsPeople} and not accounted_for)`],
  };
  return readPage(ended, input, {
    by: [...sortKeys[input.sort], 'started_at', 'id'],
    direction: input.direction,
  });
}
