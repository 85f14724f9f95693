import { emit, type Context } from '../platform/context';

declare module '../platform/events' {
  interface Events {
    'asset.moved': { orgId: string; id: string; siteId: string };
  }
}

/** Guards hear of it too, since their devices keep each asset's name and label hashes. */
export const announceAsset = (ctx: Context, asset: { org_id: string; id: string; site_id: string }) =>
  emit(ctx, 'record.changed', {
    type: 'asset',
    id: asset.id,
    orgId: asset.org_id,
    siteId: asset.site_id,
    alsoRoles: ['technician', 'guard'],
  });
