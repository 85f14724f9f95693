import type { Part } from '@keyround/core/parts/contract';
import { emit, type MemberContext } from '../platform/context';

declare module '../platform/events' {
  interface Events {
    /** Raised as it goes under its minimum, and not again until it has been back above. */
    'part.ran_low': { part: Part; actorId: string };
  }
}

export async function announcePart(ctx: MemberContext, before: Part | null, after: Part) {
  const record = { type: 'part', id: after.id, orgId: after.org_id } as const;
  const actorId = ctx.caller.id;
  await emit(ctx, 'record.changed', { ...record, siteId: null, alsoRoles: ['technician'] });
  if (before && !before.low_stock && after.low_stock)
    await emit(ctx, 'part.ran_low', { part: after, actorId });
  if (Number(before?.unit_cost) === Number(after.unit_cost)) return;
  await emit(ctx, 'record.audited', {
    ...record,
    actorId,
    label: after.name,
    before: before && { unit_cost: before.unit_cost },
    after: { unit_cost: after.unit_cost },
  });
}
