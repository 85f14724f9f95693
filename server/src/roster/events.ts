import { staffRoles } from '@keyround/core/access/roles';
import {
  shiftTemplate,
  type Leave,
  type RosterEntry,
  type ShiftTemplate,
} from '@keyround/core/roster/records';
import { groupBy } from '@keyround/core/values/groupBy';
import { emit, type Context, type MemberContext } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';

export interface RosterChange {
  orgId: string;
  /** Null when shifts only follow an edit that is audited itself. */
  actorId: string | null;
  change: 'added' | 'removed' | 'retimed';
  /** Never empty. They may be many people's, and in the past. */
  entries: RosterEntry[];
}

declare module '../platform/events' {
  interface Events {
    'roster.changed': RosterChange;
    /** `entries` are the shifts that the leave empties or, once removed, gives back. */
    'leave.changed': {
      orgId: string;
      actorId: string;
      change: 'recorded' | 'removed';
      leave: Leave;
      entries: RosterEntry[];
    };
  }
}

/** A copied week is one change for each person, rather than one for each shift. */
export async function announceRoster(ctx: Context, event: RosterChange) {
  const { orgId, actorId, change, entries } = event;
  if (entries.length === 0) return;
  await emit(ctx, 'roster.changed', event);
  const people = await ctx.db
    .selectFrom('users')
    .select(['id', 'name'])
    .where(isAnyOf('id', [...new Set(entries.map((entry) => entry.user_id))]))
    .execute();
  for (const group of groupBy(entries, (entry) => entry.user_id + entry.site_id).values()) {
    const [{ id, user_id, site_id }] = group;
    const record = { type: 'roster_entry', id, orgId } as const;
    await emit(ctx, 'record.changed', { ...record, siteId: site_id, alsoUsers: [user_id] });
    if (!actorId) continue;
    const facts = { site_id, shifts: group.map(({ date, name }) => `${date} ${name}`).sort() };
    await emit(ctx, 'record.audited', {
      ...record,
      actorId,
      label: people.find((person) => person.id === user_id)?.name ?? '',
      before: change === 'removed' ? facts : null,
      after: change === 'removed' ? null : facts,
    });
  }
}

export async function announceTemplate(
  ctx: MemberContext,
  before: ShiftTemplate | null,
  after: ShiftTemplate,
) {
  const record = { type: 'shift_template', id: after.id, orgId: ctx.caller.orgId } as const;
  await emit(ctx, 'record.changed', { ...record, siteId: after.site_id, alsoRoles: staffRoles });
  await emit(ctx, 'record.audited', {
    ...record,
    actorId: ctx.caller.id,
    label: after.name,
    before: before && shiftTemplate.parse(before),
    after: shiftTemplate.parse(after),
  });
}
