import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { notify } from '../inbox/notify';
import { emit, type Context, type MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { onOurClock } from '../platform/deviceClock';
import { AlreadyStored, newRecordId } from '../platform/http/handler';
import { getSite } from '../sites/readSites';
import { visibleEvacuations } from './readEvacuations';
import { lastSeenOnRoll, mayBeInside, type Place } from './roll';

type Stored = Place & { id: string };

const lockEvacuation = (ctx: MemberContext, id: string) =>
  visibleEvacuations(ctx).where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

async function announce(ctx: Context, { org_id, id, site_id }: Stored) {
  await emit(ctx, 'record.changed', { type: 'evacuation', id, orgId: org_id, siteId: site_id });
  return id;
}

const storeRoll = ({ db, now }: Context, evacuation: Stored) =>
  sql`insert into evacuees (org_id, evacuation_id, user_id, role, stay_id)
    select ${evacuation.org_id}, ${evacuation.id}, user_id, role, stay_id from ${mayBeInside(evacuation, now)} as inside
    on conflict (org_id, evacuation_id, user_id) do update set stay_id = excluded.stay_id
      where excluded.stay_id is not null and excluded.stay_id is distinct from evacuees.stay_id`.execute(db);

export async function startEvacuation(ctx: MemberContext, input: Received<'startEvacuation'>) {
  const { db, caller, now } = ctx;
  const site = await getSite(ctx, { id: input.site_id });
  const id = newRecordId(input);
  const evacuation = await db
    .insertInto('evacuations')
    .values({ org_id: site.org_id, id, site_id: site.id, started_by: caller.id, started_at: now })
    // An update that changes nothing, so that the one under way is returned.
    .onConflict((conflict) =>
      conflict.columns(['org_id', 'site_id']).where('ended_at', 'is', null).doUpdateSet({ site_id: site.id }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (evacuation.id !== id) return new AlreadyStored(evacuation.id);
  await storeRoll(ctx, evacuation);
  await notify(ctx, 'evacuation_started', {
    orgId: site.org_id,
    siteId: site.id,
    recordId: id,
    to: 'managers',
    except: caller.id,
    details: { who: caller.name, site: site.name },
  });
  return announce(ctx, evacuation);
}

/** Of two managers' marks the one made later stands, whichever arrives last. One manager's own come in order. */
export async function markEvacuee(ctx: MemberContext, input: Received<'markEvacuee'>) {
  const { db, caller, now } = ctx;
  const evacuation = await lockEvacuation(ctx, input.id);
  const madeAt = input.at ? onOurClock(ctx, input.at) : now;
  if (!evacuation.ended_at) await storeRoll(ctx, evacuation);
  else if (!isBefore(madeAt, evacuation.ended_at)) throw new Problem('evacuation_ended');

  const person = matching({ org_id: caller.orgId, evacuation_id: evacuation.id, user_id: input.user_id });
  const last = await db
    .selectFrom('evacuees')
    .select(['marked_by', 'marked_at'])
    .where(person)
    .executeTakeFirstOrThrow(notFound);
  if (last.marked_at && last.marked_by !== caller.id && isBefore(madeAt, last.marked_at))
    return evacuation.id;
  await db
    .updateTable('evacuees')
    .set({ accounted_for: input.accounted_for, marked_by: caller.id, marked_at: madeAt })
    .where(person)
    .execute();
  return announce(ctx, evacuation);
}

export async function endEvacuation(ctx: MemberContext, { id, note }: Received<'endEvacuation'>) {
  const { db, caller, now } = ctx;
  const evacuation = await lockEvacuation(ctx, id);
  if (evacuation.ended_at) throw new Problem('evacuation_ended');
  await storeRoll(ctx, evacuation);
  await sql`update evacuees set last_seen = (
      select ${lastSeenOnRoll} from (
        select evacuees.*, ${evacuation.site_id}::uuid as site_id, ${evacuation.started_at}::timestamptz as started_at
      ) as roll
    ) where org_id = ${caller.orgId} and evacuation_id = ${id}`.execute(db);
  await db
    .updateTable('evacuations')
    .set({ ended_by: caller.id, ended_at: now, note })
    .where(matching({ org_id: caller.orgId, id }))
    .execute();
  return announce(ctx, evacuation);
}
