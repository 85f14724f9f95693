import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { sql } from 'kysely';
import { findAsset } from '../assets/readAssets';
import type { MemberContext } from '../platform/context';
import { atOwnSites, inOrganization } from '../platform/scope';
import { threadOf } from '../workOrders/faultThread';
import { visibleIncidents } from './visibleIncidents';

const FAULTS_SHOWN = 5;

/** A technician knows someone else's report only by its order, and so gets the order's title. */
export async function getAssetFaults(ctx: MemberContext, asset: { id: string }) {
  const { db, caller } = ctx;
  const { id } = await findAsset(ctx, asset);
  const reported = visibleIncidents(ctx)
    .select(['id', 'description as title', sql<number>`0`.as('number')])
    .where('asset_id', '=', id)
    .where('category', '<>', 'incident');
  const ordered = db
    .selectFrom('work_orders')
    .select([sql<string>`source_id`.as('id'), 'title', 'number'])
    .where(atOwnSites(caller, 'work_orders'))
    .where('asset_id', '=', id)
    .where('source', '=', 'incident');
  const faults = await db
    .selectFrom(reported.unionAll(ordered).as('known'))
    .innerJoin('incidents', (join) =>
      join.on(inOrganization(caller, 'incidents')).onRef('incidents.id', '=', 'known.id'),
    )
    .distinctOn(['at', 'incidents.id'])
    .select(['incidents.id', 'site_id', 'title', threadOf('incidents', 'id').as('thread')])
    .orderBy('at', 'desc')
    .orderBy('incidents.id')
    .orderBy('number')
    .limit(sql.lit(FAULTS_SHOWN))
    .execute();
  return {
    faults: faults.map((fault) => ({
      ...fault,
      title: titleAndBody(fault.title).title,
      // What a reporter adds is for those who read the report or work its order.
      thread: fault.thread.filter(({ kind }) => kind !== 'added'),
    })),
  };
}
