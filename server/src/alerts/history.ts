import type { Insertable, Selectable, Updateable } from 'kysely';
import { managesSite } from '../inbox/notify';
import { emit, type Context } from '../platform/context';
import type { DB } from '../platform/database/schema.generated';
import { mustStaySilent } from '../push/sendPush';

export type AlertRow = Selectable<DB['alerts']>;
type Happening = Omit<Insertable<DB['alert_events']>, 'org_id' | 'alert_id'>;

/** The site's supervisors and the admins. Whoever starts a drill is tried too. */
export const respondersTo = (
  { db }: Context,
  alert: Pick<AlertRow, 'org_id' | 'site_id' | 'user_id' | 'drill'>,
) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'language', mustStaySilent.as('silent')])
    .where('org_id', '=', alert.org_id)
    .where('active', 'is', true)
    .where(managesSite(alert.site_id))
    .where('id', 'is distinct from', alert.drill ? null : alert.user_id)
    .execute();

export async function announceAlert(ctx: Context, alert: AlertRow) {
  const change = { type: 'alert', id: alert.id } as const;
  if (alert.site_id) {
    const place = { orgId: alert.org_id, siteId: alert.site_id };
    return emit(ctx, 'record.changed', { ...change, ...place, alsoUsers: [alert.user_id] });
  }
  // With no site it is for the admins alone.
  const admins = await respondersTo(ctx, alert);
  return emit(ctx, 'people.told', { change, userIds: [alert.user_id, ...admins.map(({ id }) => id)] });
}

export async function addToTimeline(ctx: Context, alert: AlertRow, happening: Happening) {
  await ctx.db
    .insertInto('alert_events')
    .values({ ...happening, org_id: alert.org_id, alert_id: alert.id })
    .execute();
  await announceAlert(ctx, alert);
}

/** Changes an alert that this transaction has locked. */
export async function changeAlert(
  ctx: Context,
  { org_id, id }: AlertRow,
  changes: Updateable<DB['alerts']>,
  happening: Happening,
) {
  const changed = await ctx.db
    .updateTable('alerts')
    .set(changes)
    .where((eb) => eb.and({ org_id, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  await addToTimeline(ctx, changed, happening);
}
