import type { Part } from '@keyround/core/parts/contract';
import { emit, type MemberContext } from '../platform/context';
import { worthAnnouncing } from '../platform/worthAnnouncing';

declare module '../platform/events' {
  interface Events {
    /** Raised as it goes under its minimum, and not again until it has been back above. */
    'part.ran_low': { part: Part; actorId: string };
  }
}

export async function announceParts(ctx: MemberContext, changes: { before: Part | null; after: Part }[]) {
  const { id: actorId, orgId } = ctx.caller;
  for (const { id } of worthAnnouncing(changes.map(({ after }) => after)))
    await emit(ctx, 'record.changed', { type: 'part', id, orgId, siteId: null, alsoRoles: ['technician'] });
  for (const { before, after } of changes) {
    if (before && !before.low_stock && after.low_stock)
      await emit(ctx, 'part.ran_low', { part: after, actorId });
  }
  const repriced = changes
    .filter(({ before, after }) => Number(before?.unit_cost) !== Number(after.unit_cost))
    .map(({ before, after }) => ({
      type: 'part' as const,
      id: after.id,
      orgId,
      actorId,
      label: after.name,
      before: before && { unit_cost: before.unit_cost },
      after: { unit_cost: after.unit_cost },
    }));
  await emit(ctx, 'records.audited', repriced);
}

export const announcePart = (ctx: MemberContext, before: Part | null, after: Part) =>
  announceParts(ctx, [{ before, after }]);
