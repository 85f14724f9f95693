import type { ReportQuery } from '@keyround/core/reports/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../platform/context';
import { fromSnapshot } from '../platform/csv/fromSnapshot';
import { getRequestCategories } from '../requests/categories';
import { byCompletion, listedOrders } from './costReport';
import { inOrder, reportPage, reportScope, type ReportScope } from './report';
import { serviceFigures } from './serviceFigures';
import { serviceFile } from './serviceFile';

/**
 * An order made from a request or an incident is titled in its reporter's own words, which the owner must not get.
 * A request's category is free text too, so it is given only if it is one that the organization offers.
 */
async function finishedWork(ctx: MemberContext, scope: ReportScope) {
  const offered = await getRequestCategories(ctx);
  const orders = listedOrders(ctx, scope).select([
    sql<string | null>`case when source in ('manual', 'pm') then title end`.as('title'),
    sql<string | null>`(
      select category from service_requests as request
      where source = 'request' and request.org_id = work_orders.org_id and request.id = source_id
        and category = any(${offered.names})
    )`.as('request_category'),
  ]);
  return inOrder(ctx, orders, { time: byCompletion });
}

export async function getServiceReport(ctx: MemberContext, query: ReportQuery) {
  const scope = await reportScope(ctx, query);
  if (query.format !== 'csv')
    return reportPage(scope, query, await finishedWork(ctx, scope), () => serviceFigures(ctx, scope));
  return fromSnapshot(ctx, async (snapshot) =>
    serviceFile(scope, await serviceFigures(snapshot, scope), (await finishedWork(snapshot, scope)).all()),
  );
}
