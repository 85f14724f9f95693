import { isStaff, staffRoles, type Role } from '@keyround/core/access/roles';
import { isDeepStrictEqual } from 'node:util';
import { emit, type Context } from '../platform/context';
import type { UserRecord } from './userRecord';

/** A person's coming shifts, open orders and plans go to the successor, or to nobody. */
export interface Handover {
  orgId: string;
  userId: string;
  actorId: string;
  /** Active staff, who may be no member of every site. */
  successor: { id: string; name: string; role: Role; site_ids: string[] } | null;
  /** The role and sites of someone who stays on. They keep whatever these can hold. */
  post?: { role: Role; site_ids: string[] };
}

declare module '../platform/events' {
  interface Events {
    /** Also raised when an account is deleted. */
    'user.deactivated': Handover;
    /** They have another role, or have left a site. */
    'user.moved': Required<Handover>;
    /** They were an active admin. A link that they sent must not give them that power back. */
    'user.no_longer_admin': { userId: string };
    /** Follows `user.deactivated`. The `users` row stays, for the work records; what is personal must go. */
    'user.deleted': { orgId: string; userId: string };
    /** Their role, sites or standing changed, or a session of theirs ended: whatever holds the old access must let go. */
    'user.access_changed': { userId: string };
  }
}

const isActiveAdmin = ({ role, active }: UserRecord) => role === 'admin' && active;
const accessOf = ({ role, active, site_ids }: UserRecord) => [role, active, site_ids];

/** Tells open screens and the audit log of a change to a member. `before` is null when they join. */
export async function announceUser<Record extends UserRecord>(
  ctx: Context,
  actorId: string,
  before: Record | null,
  after: Record,
) {
  const record = { type: 'user', id: after.id, orgId: after.org_id } as const;
  const siteIds = [...new Set([...(before?.site_ids ?? []), ...after.site_ids])];
  const audience = { alsoUsers: [after.id], alsoRoles: isStaff(after.role) ? staffRoles : [] };
  for (const siteId of siteIds) await emit(ctx, 'record.changed', { ...record, ...audience, siteId });
  const atNoSite = { ...record, siteId: null, alsoUsers: [after.id] };
  if ([before?.role, after.role].includes('admin')) await emit(ctx, 'record.changed', atNoSite);
  else if (siteIds.length === 0) await emit(ctx, 'record.changed', { ...atNoSite, managers: ['admin'] });
  await emit(ctx, 'record.audited', { ...record, actorId, label: after.name, before, after });
  if (before && isActiveAdmin(before) && !isActiveAdmin(after))
    await emit(ctx, 'user.no_longer_admin', { userId: after.id });
  if (before && !isDeepStrictEqual(accessOf(before), accessOf(after)))
    await emit(ctx, 'user.access_changed', { userId: after.id });
}
