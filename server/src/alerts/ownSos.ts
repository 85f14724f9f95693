import type { Contact } from '@keyround/core/alerts/contract';
import type { Received } from '@keyround/core/api/contract';
import { HOUR_MS, isBefore, plusMs } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { onOurClock } from '../platform/deviceClock';
import { atOwnSites } from '../platform/scope';
import { changeAlert, respondersTo } from './history';
import { allAlerts, isOpen } from './readAlerts';
import { newerPosition } from './whereabouts';

const OUTCOME_SHOWN_MS = HOUR_MS;

const isOwn = ({ caller }: MemberContext) => sql<boolean>`alerts.user_id = ${caller.id} and not alerts.drill`;

export const lockOwnAlert = (ctx: MemberContext) =>
  ctx.db.selectFrom('alerts').selectAll().where(isOwn(ctx)).where(isOpen).forNoKeyUpdate().executeTakeFirst();

export async function locateSos(ctx: MemberContext, input: Received<'locateSos'>) {
  const alert = await lockOwnAlert(ctx);
  const position = alert && newerPosition(ctx, input, alert.located_at);
  if (position) await changeAlert(ctx, alert, position, { kind: 'located', at: position.located_at });
  return input.client_id;
}

export async function reportSafe(ctx: MemberContext, input: Received<'reportSafe'>) {
  const alert = await lockOwnAlert(ctx);
  // One that was said before the latest hold, and arrives after it, is no longer true.
  if (alert && !alert.safe_at && !isBefore(input.at, alert.last_held_at)) {
    const at = onOurClock(ctx, input.at);
    await changeAlert(ctx, alert, { safe_at: at }, { kind: 'safe', at, user_id: alert.user_id });
  }
  return input.client_id;
}

/** Duty phones first, since someone always has one in their pocket; then supervisors, then admins. */
const contactsOf = ({ caller }: MemberContext) => sql<Contact[]>`to_json(array(
  select json_build_object('site_id', site_id, 'name', name, 'phone', phone) from (
    select 1 as rank, id as site_id, null as name, duty_phone as phone, null::uuid as user_id
    from sites where ${atOwnSites(caller, 'sites', 'id')} and not archived
    union all
    select 2, site_id, name, phone, users.id
    from site_members join users on users.id = site_members.user_id
    where ${atOwnSites(caller, 'site_members')} and left_at is null and role = 'supervisor' and active
    union all
    select 3, null, name, phone, id from users where org_id = ${caller.orgId} and role = 'admin' and active
  ) as contact
  where phone <> '' and user_id is distinct from ${caller.id}
  order by rank, array_position(${caller.siteIds}::uuid[], site_id), name
))`;

export async function getMySos(ctx: MemberContext) {
  const numbers = await ctx.db
    .selectFrom('organizations')
    .select(['emergency_phone', contactsOf(ctx).as('contacts')])
    .where('id', '=', ctx.caller.orgId)
    .executeTakeFirstOrThrow();
  const alert = await allAlerts(ctx)
    .where(isOwn(ctx))
    .where(sql`coalesce(resolved_at, 'infinity')`, '>', plusMs(ctx.now, -OUTCOME_SHOWN_MS))
    .orderBy('resolved_at', (order) => order.desc().nullsFirst())
    .limit(1)
    .executeTakeFirst();
  const has_responders = !alert || (await respondersTo(ctx, alert)).length > 0;
  return { ...numbers, alert: alert ?? null, has_responders };
}
