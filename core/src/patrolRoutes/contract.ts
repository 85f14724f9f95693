import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';

const MAX_ROUTE_CHECKPOINTS = 200;
const MAX_ROUTE_TIMES = 96;
const MAX_ROUTE_MIN = 1440;

/** Monday is 1. */
export const everyWeekday = [1, 2, 3, 4, 5, 6, 7];

const distinctInOrder = <Value>(values: Value[]) => [...new Set(values)].sort();

const routeInput = z.object({
  name: input.line,
  checkpoint_ids: z.array(input.id).min(1).max(MAX_ROUTE_CHECKPOINTS),
  strict_order: z.boolean(),
  expected_min: z.int().min(1).max(MAX_ROUTE_MIN),
  tolerance_min: z.int().min(0).max(MAX_ROUTE_MIN),
  times: z.array(input.wallTime).max(MAX_ROUTE_TIMES).overwrite(distinctInOrder),
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7).overwrite(distinctInOrder).optional(),
});

const stop = z.object({
  id: reply.id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  instruction: z.string(),
});
/** A checkpoint as a route holds it, with no code. */
export type Stop = z.output<typeof stop>;

/** What a run is judged by. An edit of the route, or of one of its checkpoints, makes a new version. */
export const routeVersion = z.object({
  version: z.number(),
  name: z.string(),
  strict_order: z.boolean(),
  expected_min: z.number(),
  tolerance_min: z.number(),
  checkpoints: z.array(stop),
});
export type RouteVersion = z.output<typeof routeVersion>;

export const listedRoute = routeVersion.omit({ checkpoints: true }).extend({
  id: reply.id,
  site_id: reply.id,
  checkpoint_ids: z.array(reply.id),
  times: z.array(reply.wallTime),
  weekdays: z.array(z.number()),
  archived: z.boolean(),
});
export type ListedRoute = z.output<typeof listedRoute>;

const route = listedRoute.extend(routeVersion.shape);
export type PatrolRoute = z.output<typeof route>;

export const routeSorts = ['name', 'site', 'checkpoints', 'expected_min'] as const;

export const patrolRouteEndpoints = {
  listRoutes: {
    summary: 'List patrol routes, by name',
    method: 'GET',
    path: '/routes',
    permission: 'routes.read',
    input: z.object({
      q: input.text().optional(),
      site_id: input.id.optional(),
      checkpoint_id: input.id.optional(),
      archived: input.flag.default(false),
      ...input.sorting(routeSorts),
      ...input.paging,
    }),
    reply: reply.pageOf(listedRoute),
    records: ['route'],
  },
  getRoute: {
    summary: 'Read a route with its checkpoints',
    method: 'GET',
    path: '/routes/{id}',
    permission: 'routes.read',
    reply: route,
    records: ['route', 'checkpoint'],
  },
  createRoute: {
    summary: 'Create a route, and its runs for the next 48 hours',
    method: 'POST',
    path: '/routes',
    permission: 'routes.manage',
    input: routeInput.extend({ site_id: input.id }),
    reply: route,
    status: 201,
    records: ['route', 'patrol_run'],
  },
  editRoute: {
    summary: 'Edit, archive or restore a route. Only runs still to come change',
    method: 'PATCH',
    path: '/routes/{id}',
    permission: 'routes.manage',
    input: routeInput.extend({ archived: z.boolean() }).partial(),
    reply: route,
    records: ['route', 'patrol_run'],
  },
} as const satisfies Endpoints;
