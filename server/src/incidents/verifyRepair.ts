import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { isBefore, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { emit, type MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { madeAt } from '../platform/deviceClock';
import { inOrganization } from '../platform/scope';
import { getSiteAsOf } from '../sites/readSites';
import { recordReview } from './reviewIncident';
import type { IncidentRow } from './visibleIncidents';

type Answer = Received<'verifyRepair'>;

/** Closed ones too: a phone with no signal can't know that someone else has answered. */
async function lockFault(ctx: MemberContext, { id, at }: Answer) {
  const fault = await ctx.db
    .selectFrom('incidents')
    .selectAll()
    .where(inOrganization(ctx.caller, 'incidents'))
    .where('id', '=', id)
    .where('category', '<>', 'incident')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  await getSiteAsOf(ctx, fault.site_id, at);
  return fault;
}

async function finishedRepair({ db }: MemberContext, fault: IncidentRow, id = fault.work_order_id) {
  if (!id) throw new Problem('repair_not_done');
  const { completed_at } = await db
    .selectFrom('work_orders')
    .select('completed_at')
    .where((eb) => eb.and({ org_id: fault.org_id, id, source_id: fault.id }))
    .executeTakeFirstOrThrow(notFound);
  if (!completed_at) throw new Problem('repair_not_done');
  return { id, completed_at };
}

const decisionAfter = ({ db }: MemberContext, fault: IncidentRow, at: Instant) =>
  db
    .selectFrom('incident_reviews')
    .select('at')
    .where((eb) => eb.and({ org_id: fault.org_id, incident_id: fault.id }))
    .where(sql<boolean>`num_nonnulls(status, fixed) > 0`)
    .where('at', '>', at)
    .executeTakeFirst();

/** Every answer joins the thread. Only the latest look at the latest repair moves the incident. */
export async function verifyRepair(ctx: MemberContext, answer: Answer) {
  const { fixed, note } = answer;
  const fault = await lockFault(ctx, answer);
  const repair = await finishedRepair(ctx, fault, answer.work_order_id);
  // Nobody is asked before the repair is done, whatever their phone's clock says.
  const at = isBefore(answer.at, repair.completed_at) ? repair.completed_at : madeAt(ctx, answer);
  const decides = repair.id === fault.work_order_id && !(await decisionAfter(ctx, fault, at));
  const outcome = fixed ? 'closed' : 'in_review';
  const status = decides ? outcome : fault.status;

  await recordReview(ctx, fault, { status, note, check: { at, fixed, work_order_id: repair.id } });
  await announceOrders(ctx, fault);
  if (decides && !fixed) await emit(ctx, 'incident.not_fixed', { fault, checker: ctx.caller });
  return { id: fault.id, status };
}

/** Each of a fault's orders shows its thread. */
async function announceOrders(ctx: MemberContext, fault: IncidentRow) {
  const orders = await ctx.db
    .selectFrom('work_orders')
    .select(['id', 'assignee_id'])
    .where((eb) => eb.and({ org_id: fault.org_id, source_id: fault.id }))
    .execute();
  for (const { id, assignee_id } of orders) {
    await emit(ctx, 'record.changed', {
      type: 'work_order',
      id,
      orgId: fault.org_id,
      siteId: fault.site_id,
      alsoUsers: [assignee_id],
    });
  }
}
