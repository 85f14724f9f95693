import type { Received } from '@keyround/core/api/contract';
import { isRepairable, priorityFor } from '@keyround/core/incidents/rules';
import { faultStage } from '@keyround/core/incidents/thread';
import { Problem } from '@keyround/core/problems/problem';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import type { MemberContext } from '../platform/context';
import { lookUp } from '../platform/database/lookUp';
import { AlreadyStored } from '../platform/http/handler';
import { carryPhotos } from '../workOrders/origins';
import { createOrderFromSource } from '../workOrders/createWorkOrder';
import { getIncident } from './readIncidents';
import { recordReview } from './reviewIncident';
import { lockIncident, visibleIncidents } from './visibleIncidents';

export async function orderRepair(ctx: MemberContext, input: Received<'orderIncidentRepair'>) {
  const { id, ...choices } = input;
  const incident = await lockIncident(ctx, { id });
  if (!isRepairable(incident.category)) throw new Problem('not_repairable');
  const shown = await getIncident(ctx, { id });
  const needsAnother = shown.work_order_status === 'cancelled' || faultStage(shown) === 'not_fixed';
  if (incident.work_order_id && !needsAnother) return new AlreadyStored(incident.work_order_id);

  const { asset_site_id, ...contact } = await visibleIncidents(ctx)
    .select([
      lookUp('assets', 'site_id', 'incidents.asset_id').as('asset_site_id'),
      lookUp('users', 'name', 'incidents.reporter_id').$notNull().as('contact_name'),
      lookUp('users', 'phone', 'incidents.reporter_id').$notNull().as('contact_phone'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  const { site_id, lat, lng } = incident;
  const location = [shown.checkpoint_name, incident.location].filter(Boolean).join(' · ');
  // An asset that has since moved to another site would have the order refused.
  const { asset_id = asset_site_id === site_id ? incident.asset_id : null } = choices;
  const orderId = await createOrderFromSource(
    ctx,
    { source: 'incident', id, location, lat, lng, ...contact },
    {
      ...choices,
      title: titleAndBody(incident.description).title,
      description: incident.description,
      site_id,
      asset_id,
      priority: choices.priority ?? priorityFor(incident.severity),
    },
  );
  await recordReview(ctx, incident, { status: 'in_review', work_order_id: orderId });
  await carryPhotos(ctx, 'incident', { ...incident, work_order_id: orderId });
  return orderId;
}
