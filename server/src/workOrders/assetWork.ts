import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import { searchText } from '@keyround/core/values/searchText';
import { msBetween } from '@keyround/core/values/time';
import type { Step } from '@keyround/core/workOrders/checklist';
import type { ReadingSeries } from '@keyround/core/workOrders/records';
import { sql } from 'kysely';
import { findAsset } from '../assets/readAssets';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';

const ORDERS_WITH_READINGS_SHOWN = 60;

/** An asset that has moved leaves its earlier orders to the people of the site where they were done. */
const ordersOn = ({ db, caller }: MemberContext, asset: { id: string }) =>
  db.selectFrom('work_orders').where(atOwnSites(caller, 'work_orders')).where('asset_id', '=', asset.id);

export async function listAssetHistory(ctx: MemberContext, input: Received<'listAssetHistory'>) {
  const history = ordersOn(ctx, await findAsset(ctx, input))
    .select([
      'id',
      'number',
      'site_id',
      'source',
      'title',
      'priority',
      'status',
      'assignee_id',
      'due_at',
      'created_at',
      'completed_at',
    ])
    .select([
      lookUp('users', 'name', 'work_orders.assignee_id').as('assignee_name'),
      sql<string | null>`(
        select coalesce((
          select note from work_order_events correction
          where (org_id, work_order_id) = (event.org_id, event.work_order_id) and detail->>'corrects_id' = event.id::text
          order by at desc, position desc limit 1
        ), note)
        from work_order_events event
        where event.org_id = work_orders.org_id and work_order_id = work_orders.id and kind = 'done' limit 1
      )`.as('completion_note'),
    ])
    .$if(isManager(ctx.caller.role), (query) => query.select('cost'));
  return readPage(history, input, { by: ['number'], direction: 'desc' });
}

/** Readings with the same label and unit are one series, whichever plan or order asked for them. */
export async function getAssetReadings(ctx: MemberContext, { id }: Received<'getAssetReadings'>) {
  const checklists = await ordersOn(ctx, await findAsset(ctx, { id }))
    .select(sql<Step[]>`checklist`.as('steps'))
    .where(sql<boolean>`checklist @? '$[*].answer.value'`)
    .orderBy('number', 'desc')
    .limit(sql.lit(ORDERS_WITH_READINGS_SHOWN))
    .execute();
  const taken = checklists
    .flatMap(({ steps }) => steps)
    .flatMap(({ answer, ...step }) =>
      answer?.value === undefined ? [] : { ...step, ...answer, value: answer.value },
    )
    .sort((a, b) => msBetween(b.at, a.at));

  const series = new Map<string, ReadingSeries>();
  for (const { label, unit, min, max, value, result, at } of taken) {
    const key = `${searchText(label)}\n${unit}`;
    const readings = [...(series.get(key)?.readings ?? []), { value, within_limits: result === 'pass', at }];
    series.set(key, { label, unit, min, max, readings });
  }
  return { series: [...series.values()] };
}
