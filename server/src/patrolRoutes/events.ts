import { listedRoute } from '@keyround/core/patrolRoutes/contract';
import type { Selectable } from 'kysely';
import { emit, type Context, type MemberContext } from '../platform/context';
import type { Routes } from '../platform/database/schema.generated';
import type { getRoute } from './readRoutes';

export type RouteRow = Selectable<Routes>;
type WholeRoute = Awaited<ReturnType<typeof getRoute>>;

declare module '../platform/events' {
  interface Events {
    /** Created, edited or archived, or one of its checkpoints was edited. */
    'route.saved': { route: RouteRow };
  }
}

export async function announceRoute(ctx: Context, route: RouteRow) {
  await emit(ctx, 'route.saved', { route });
  await emit(ctx, 'record.changed', {
    type: 'route',
    id: route.id,
    orgId: route.org_id,
    siteId: route.site_id,
    alsoRoles: ['guard'],
  });
}

const auditedFields = listedRoute.omit({ version: true, checkpoint_ids: true });
const forAudit = (route: WholeRoute) => ({
  ...auditedFields.parse(route),
  checkpoints: route.checkpoints.map(({ name }) => name),
});

export const auditRoute = (ctx: MemberContext, before: WholeRoute | null, after: WholeRoute) =>
  emit(ctx, 'record.audited', {
    type: 'route',
    id: after.id,
    orgId: after.org_id,
    actorId: ctx.caller.id,
    label: after.name,
    before: before && forAudit(before),
    after: forAudit(after),
  });
