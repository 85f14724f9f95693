import { roles } from '@keyround/core/access/roles';
import { site, type Site } from '@keyround/core/sites/contract';
import { emit, type MemberContext } from '../platform/context';

declare module '../platform/events' {
  interface Events {
    'site.edited': { before: Site; after: Site };
  }
}

export async function announceSite(ctx: MemberContext, before: Site | null, after: Site) {
  const record = { type: 'site', id: after.id, orgId: after.org_id } as const;
  if (before) await emit(ctx, 'site.edited', { before, after });
  await emit(ctx, 'record.changed', { ...record, siteId: after.id, alsoRoles: roles });
  await emit(ctx, 'record.audited', {
    ...record,
    actorId: ctx.caller.id,
    label: after.name,
    before: before && site.parse(before),
    after: site.parse(after),
  });
}
