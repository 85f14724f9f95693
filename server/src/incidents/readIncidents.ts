import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import type { Review } from '@keyround/core/incidents/contract';
import { isSerious, severities } from '@keyround/core/incidents/rules';
import { sql } from 'kysely';
import { photoPathsOf, photosOf } from '../photos/readPhotos';
import type { MemberContext } from '../platform/context';
import { isAnyOf, notFound } from '../platform/database/conditions';
import { instantAsText, lookUp } from '../platform/database/lookUp';
import { byKeys, byNameOf } from '../platform/database/orders';
import { readPage } from '../platform/database/paging';
import { getSite } from '../sites/readSites';
import { threadOf } from '../workOrders/faultThread';
import { filteredIncidents, isOpenDanger, ownReports, visibleIncidents } from './visibleIncidents';

const KEPT_OWN_REPORTS = 30;
const KEPT_OPEN_DANGERS = 100;

const names = [
  lookUp('users', 'name', 'incidents.reporter_id').$notNull().as('reporter_name'),
  lookUp('checkpoints', 'name', 'incidents.checkpoint_id').as('checkpoint_name'),
  lookUp('assets', 'name', 'incidents.asset_id').as('asset_name'),
  photoPathsOf('incident', 'incidents').as('photo_paths'),
] as const;

const details = ({ caller }: MemberContext) =>
  [
    lookUp('work_orders', 'number', 'incidents.work_order_id').as('work_order_number'),
    lookUp('work_orders', 'status', 'incidents.work_order_id').as('work_order_status'),
    photosOf('incident', 'incidents').as('photos'),
    threadOf('incidents', 'id').as('thread'),
    sql<Review[]>`(
      select coalesce(json_agg(json_build_object(
        'at', ${instantAsText('review.at')},
        'user_name', ${lookUp('users', 'name', 'review.user_id')},
        'status', review.status,
        'work_order_number', ${lookUp('work_orders', 'number', 'review.work_order_id')},
        'note', ${isManager(caller.role) ? sql`review.note` : sql`case when review.addition then review.note else '' end`},
        'addition', review.addition
      ) order by review.position), '[]')
      from incident_reviews review
      where review.org_id = incidents.org_id and review.incident_id = incidents.id and review.fixed is null
        and ${isManager(caller.role) ? sql`true` : sql`(review.addition or num_nonnulls(review.status, review.work_order_id) > 0)`}
    )`.as('reviews'),
  ] as const;

const inFull = (ctx: MemberContext, among = visibleIncidents) =>
  among(ctx).selectAll().select(names).select(details(ctx));

export const getOwnReport = (ctx: MemberContext, { id }: { id: string }) =>
  inFull(ctx, ownReports).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const getIncident = (ctx: MemberContext, { id }: { id: string }) =>
  inFull(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const byTime = [sql.ref('at'), sql.ref('incidents.id')];
export const incidentOrders = {
  time: byKeys(byTime),
  severity: byKeys([sql.ref('severity'), ...byTime]),
  site: byNameOf('sites', 'incidents.site_id', byTime),
  reporter: byNameOf('users', 'incidents.reporter_id', byTime),
  status: byKeys([sql.ref('status'), ...byTime]),
};

export const listIncidents = (ctx: MemberContext, input: Received<'listIncidents'>) =>
  readPage(
    filteredIncidents(ctx, input).selectAll().select(names),
    input,
    incidentOrders[input.sort](ctx, input),
  );

export async function countIncidents(ctx: MemberContext, { site_id }: Received<'countIncidents'>) {
  if (site_id) await getSite(ctx, { id: site_id });
  return filteredIncidents(ctx, { site_id, open: true })
    .select((eb) => [
      eb.fn.countAll<number>().as('open'),
      eb.fn
        .countAll<number>()
        .filterWhere(isAnyOf('severity', severities.filter(isSerious)))
        .as('serious'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getMyIncidents(ctx: MemberContext) {
  const { caller } = ctx;
  const newest = (count: number) =>
    visibleIncidents(ctx).select('id').orderBy('at', 'desc').limit(sql.lit(count));
  const own = newest(KEPT_OWN_REPORTS).where('reporter_id', '=', caller.id);
  const dangers = newest(caller.role === 'guard' ? KEPT_OPEN_DANGERS : 0).where(isOpenDanger(caller));
  const items = await inFull(ctx)
    .where(sql<boolean>`id = any(array${own} || array${dangers})`)
    .orderBy('at', 'desc')
    .execute();
  return { items };
}
