import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Context, MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { changeAlert, respondersTo, type AlertRow } from './history';
import { recordReach } from './reach';
import { isVisibleTo } from './readAlerts';

const noMoreSends = { next_send_at: null, leased_until: null };

const visibleAlert = ({ db, caller }: MemberContext, id: string) =>
  db.selectFrom('alerts').selectAll().where(isVisibleTo(caller)).where('id', '=', id);

const lockAlert = (ctx: MemberContext, id: string) =>
  visibleAlert(ctx, id).forNoKeyUpdate().executeTakeFirstOrThrow(notFound);

export async function acknowledgeAlert(ctx: MemberContext, { id }: Received<'acknowledgeAlert'>) {
  const { caller, now } = ctx;
  const alert = await lockAlert(ctx, id);
  if (alert.user_id === caller.id) throw new Problem('own_alert');
  if (alert.status !== 'active') return id;
  await changeAlert(
    ctx,
    alert,
    { ...noMoreSends, status: 'acknowledged', ack_by: caller.id, ack_at: now },
    { kind: 'acknowledged', at: now, user_id: caller.id },
  );
  return id;
}

export const closeAlert = (ctx: Context, alert: AlertRow, byId: string | null, note?: string) =>
  changeAlert(
    ctx,
    alert,
    { ...noMoreSends, status: 'resolved', resolved_by: byId, resolved_at: ctx.now },
    { kind: 'resolved', at: ctx.now, user_id: byId, note },
  );

export async function resolveAlert(ctx: MemberContext, { id, note }: Received<'resolveAlert'>) {
  const alert = await lockAlert(ctx, id);
  if (alert.status === 'resolved') return id;
  // Whoever has taken a manager's phone must not be able to silence their SOS before anyone has seen it.
  const silencesOwn = alert.user_id === ctx.caller.id && alert.status === 'active' && !alert.drill;
  if (silencesOwn && (await respondersTo(ctx, alert)).length > 0) throw new Problem('own_alert');
  await closeAlert(ctx, alert, ctx.caller.id, note);
  return id;
}

export async function markAlertShown(ctx: MemberContext, { id }: Received<'markAlertShown'>) {
  const alert = await visibleAlert(ctx, id).executeTakeFirstOrThrow(notFound);
  await recordReach(ctx, alert, { userId: ctx.caller.id, way: 'screen', worked: true });
  return {};
}
