import { DRILL_MS } from '@keyround/core/alerts/rules';
import type { Received } from '@keyround/core/api/contract';
import { plusMs } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { readOrganization } from '../organizations/readOrganization';
import type { Context, MemberContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { newRecordId } from '../platform/http/handler';
import { inOrganization } from '../platform/scope';
import { getSite, visibleSites } from '../sites/readSites';
import { closeAlert } from './answerAlert';
import { sendAfterCommit } from './events';
import { addToTimeline } from './history';
import { isOpen } from './readAlerts';

/** A drill is an alert like any other but for its mark, so it tests the very path that an SOS takes. */
export async function startDrill(ctx: MemberContext, input: Received<'startDrill'>) {
  const { db, caller, now } = ctx;
  const site = await getSite(ctx, { id: input.site_id });
  const drill = await db
    .insertInto('alerts')
    .values({
      org_id: caller.orgId,
      id: newRecordId(input),
      user_id: caller.id,
      site_id: site.id,
      drill: true,
      at: now,
      last_held_at: now,
      raised_at: now,
      received_at: now,
      next_send_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addToTimeline(ctx, drill, { kind: 'raised', at: now, user_id: caller.id });
  await sendAfterCommit(ctx, drill.id);
  return drill.id;
}

/** A drill that was forgotten must not ring all night. */
export const closeOldDrills = (outer: Context) =>
  transact(outer, async (ctx) => {
    const drills = await ctx.db
      .selectFrom('alerts')
      .selectAll()
      .where(isOpen)
      .where('drill', 'is', true)
      .where('received_at', '<=', plusMs(ctx.now, -DRILL_MS))
      .forNoKeyUpdate()
      .execute();
    for (const drill of drills) await closeAlert(ctx, drill, null);
  });

const hasSupervisor = (condition = sql`true`) => sql<boolean>`exists (
  select from site_members member join users on users.id = member.user_id
  where member.org_id = sites.org_id and site_id = sites.id and left_at is null
    and role = 'supervisor' and active and ${condition}
)`;

const hasPushToken = sql<boolean>`exists (
  select from sessions join push_tokens on session_id = sessions.id where user_id = users.id
)`;

export async function getSosReadiness(ctx: MemberContext) {
  const { emergency_phone } = await readOrganization(ctx, { id: ctx.caller.orgId });
  const sites = await visibleSites(ctx)
    .select([
      hasSupervisor().as('has_supervisor'),
      sql<boolean>`duty_phone <> '' or ${hasSupervisor(sql`phone <> ''`)}`.as('has_phone'),
    ])
    .where('archived', 'is', false)
    .orderBy('sort_name')
    .execute();
  const managers = await ctx.db
    .selectFrom('users')
    .select(['id', 'name', hasPushToken.as('has_push_token')])
    .where(inOrganization(ctx.caller, 'users'))
    .where('role', 'in', ['admin', 'supervisor'])
    .where('active', 'is', true)
    .orderBy('sort_name')
    .execute();
  const push_gateway = Boolean(ctx.settings.PUSH_GATEWAY_URL);
  return { push_gateway, has_emergency_phone: emergency_phone !== '', sites, managers };
}
