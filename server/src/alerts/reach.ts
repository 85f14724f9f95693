import type { AlertWay } from '@keyround/core/alerts/contract';
import type { Context } from '../platform/context';
import { announceAlert, type AlertRow } from './history';

export async function recordReach(
  ctx: Context,
  alert: AlertRow,
  { userId, way, worked }: { userId: string; way: AlertWay; worked: boolean },
) {
  // Not `ctx.now`, which is from before the wait that is being measured.
  const reached_at = worked ? ctx.clock.now() : null;
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('alert_reaches')
    .values({ org_id: alert.org_id, alert_id: alert.id, user_id: userId, way, reached_at })
    .onConflict((conflict) =>
      conflict
        .constraint('alert_reaches_pkey')
        .doUpdateSet({ reached_at })
        .where('alert_reaches.reached_at', 'is', null),
    )
    .executeTakeFirst();
  if (numInsertedOrUpdatedRows) await announceAlert(ctx, alert);
}
