import { emit, type Context } from '../platform/context';

export const announceInvite = (ctx: Context, { id, org_id }: { id: string; org_id: string }) =>
  emit(ctx, 'record.changed', { type: 'invite', id, orgId: org_id, siteId: null, managers: ['admin'] });
