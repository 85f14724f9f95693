import { emit, type Context } from '../platform/context';

export async function announcePlans(ctx: Context, plans: { org_id: string; id: string; site_id: string }[]) {
  for (const { org_id, id, site_id } of plans) {
    await emit(ctx, 'record.changed', { type: 'pm_plan', id, orgId: org_id, siteId: site_id });
  }
}
