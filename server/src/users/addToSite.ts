import { emit, type Context } from '../platform/context';
import { joinSites } from '../sites/memberships';

/** Makes someone a member of one more site, with all that follows from a change of sites. */
export async function addToSite(
  ctx: Context,
  person: { id: string; name: string; site_ids: string[] },
  { orgId, siteId, actorId }: { orgId: string; siteId: string; actorId: string },
) {
  if (person.site_ids.includes(siteId)) return;
  await joinSites(ctx, { id: person.id, orgId }, [siteId]);
  const record = { type: 'user', id: person.id, orgId } as const;
  await emit(ctx, 'record.changed', { ...record, siteId, alsoUsers: [person.id] });
  await emit(ctx, 'record.audited', {
    ...record,
    actorId,
    label: person.name,
    before: { site_ids: person.site_ids },
    after: { site_ids: [...person.site_ids, siteId] },
  });
  await emit(ctx, 'user.access_changed', { userId: person.id });
}
