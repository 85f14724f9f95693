import { emit, type Context } from '../platform/context';

/** Guards hear of it too, since their devices keep each asset's name and label hashes. */
export const announceAsset = (ctx: Context, asset: { org_id: string; id: string; site_id: string }) =>
  emit(ctx, 'record.changed', {
    type: 'asset',
    id: asset.id,
    orgId: asset.org_id,
    siteId: asset.site_id,
    alsoRoles: ['technician', 'guard'],
  });
