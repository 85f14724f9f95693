import { emit, type Context } from '../platform/context';

declare module '../platform/events' {
  interface Events {
    'checkpoint.edited': { orgId: string; id: string };
  }
}

export const announceCheckpoint = (
  ctx: Context,
  checkpoint: { org_id: string; id: string; site_id: string },
) =>
  emit(ctx, 'record.changed', {
    type: 'checkpoint',
    id: checkpoint.id,
    orgId: checkpoint.org_id,
    siteId: checkpoint.site_id,
    alsoRoles: ['guard'],
  });
