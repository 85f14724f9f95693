import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { routeVersion } from '../patrolRoutes/contract';
import { photo, photoEndpoints } from '../photos/contract';
import { scanInput } from '../tags/contract';
import { scanMethods } from '../tags/labelValue';
import { doubts } from './judgeRun';

/** Those that the completion figure counts. */
export const settledStatuses = ['completed', 'out_of_order', 'late', 'incomplete', 'missed'] as const;
export const runStatuses = ['scheduled', 'in_progress', ...settledStatuses] as const;
export type RunStatus = (typeof runStatuses)[number];

const runFlags = ['received_late', 'clock_skew', 'route_changed', 'label_replaced', 'left_site'] as const;
export type RunFlag = (typeof runFlags)[number];

const scan = z.object({
  id: reply.id,
  client_id: reply.id,
  run_id: reply.id,
  checkpoint_id: reply.id,
  at: reply.instant,
  received_at: reply.instant,
  method: z.enum(scanMethods),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracy_m: z.number().nullable(),
  mocked: z.boolean(),
  in_order: z.boolean(),
  distance_m: z.number().nullable(),
  doubts: z.array(z.enum(doubts)),
  flags: z.array(z.enum(runFlags)),
});
export type PatrolScan = z.output<typeof scan>;

const skip = z.object({
  id: reply.id,
  run_id: reply.id,
  checkpoint_id: reply.id,
  reason: z.string(),
  at: reply.instant,
  photos: z.array(photo),
});
export type Skip = z.output<typeof skip>;

const listedRun = z.object({
  id: reply.id,
  client_id: reply.id.nullable(),
  site_id: reply.id,
  route_id: reply.id,
  route_name: z.string(),
  guard_id: reply.id.nullable(),
  guard_name: z.string().nullable(),
  scheduled_at: reply.instant.nullable().describe('Null for an extra round.'),
  started_at: reply.instant.nullable(),
  ended_at: reply.instant.nullable(),
  finished_at: reply.instant.nullable().describe('Null while the result is provisional.'),
  closed_at: reply.instant.nullable(),
  status: z.enum(runStatuses),
  suspect: z.boolean(),
  unverified: z.boolean().describe('It has scans, and none has a position or was made by NFC.'),
  scanned_count: z.number(),
  checkpoint_count: z.number(),
  flags: z.array(z.enum(runFlags)),
});
export type ListedRun = z.output<typeof listedRun>;

const run = listedRun.extend({ route: routeVersion, scans: z.array(scan), skips: z.array(skip) });
export type Run = z.output<typeof run>;

const startedRun = run.extend({ client_id: reply.id, started_at: reply.instant });
export type StartedRun = z.output<typeof startedRun>;

const routeToWalk = routeVersion.extend({
  id: reply.id,
  site_id: reply.id,
  free_slots: z.array(reply.instant),
});
export type RouteToWalk = z.output<typeof routeToWalk>;

const myPatrols = z.object({
  routes: z.array(routeToWalk),
  labels: z.array(z.object({ hash: z.string(), checkpoint_id: reply.id, name: z.string() })),
  runs: z.array(startedRun).describe('One’s own latest, newest first.'),
});
export type MyPatrols = z.output<typeof myPatrols>;

const runFilters = {
  site_id: input.id.optional(),
  route_id: input.id.optional(),
  guard_id: input.id.optional(),
  from: input.date.optional(),
  to: input.date.optional(),
  today: input.flag.optional().describe('Only those of today, at each run’s own site.'),
  extra: input.flag.optional(),
};

const skipPhotos = photoEndpoints('patrol_skip', {
  read: 'routes.read',
  write: 'patrols.walk',
  records: ['patrol_run'],
});

export const runSorts = ['time', 'route', 'site', 'guard', 'status'] as const;

export const patrolEndpoints = {
  listRuns: {
    summary: 'List runs. A run’s time is its scheduled one, or its start if it has none',
    method: 'GET',
    path: '/patrol-runs',
    permission: 'routes.read',
    input: z.object({
      ...runFilters,
      status: input.anyOf(runStatuses).optional(),
      suspect: input.flag.optional(),
      ...input.sorting(runSorts, 'desc'),
      ...input.paging,
    }),
    reply: reply.pageOf(listedRun),
    records: ['patrol_run', 'route'],
  },
  getPatrolCompletion: {
    summary: 'Count the scheduled runs that have a result, and those completed',
    method: 'GET',
    path: '/patrol-completion',
    permission: 'routes.read',
    input: z.object(runFilters).omit({ extra: true, guard_id: true }),
    reply: z.object({
      due: z.number(),
      completed: z.number(),
      percent: z.number().nullable(),
    }),
    records: ['patrol_run'],
  },
  getRun: {
    summary: 'Read a run with the scans that count',
    method: 'GET',
    path: '/patrol-runs/{id}',
    permission: 'routes.read',
    reply: run,
    records: ['patrol_run'],
  },
  getMyPatrols: {
    summary: 'Read all that it takes to walk one’s sites’ routes with no signal',
    method: 'GET',
    path: '/me/patrols',
    permission: 'patrols.walk',
    reply: myPatrols,
    records: ['patrol_run', 'route', 'checkpoint', 'site', 'user'],
  },
  startRun: {
    summary: 'Start a run: the scheduled one if its time is near, or else an extra round',
    method: 'POST',
    path: '/patrol-runs',
    permission: 'patrols.walk',
    input: z.object({
      ...input.stamp,
      route_id: input.id,
      route_version: z.int32().min(1).optional().describe('The version that the device shows the guard.'),
    }),
    reply: startedRun,
    status: 201,
    records: ['patrol_run'],
  },
  scanCheckpoint: {
    summary: 'Scan a checkpoint. A repeat answers 200 with the scan that counts',
    method: 'POST',
    path: '/patrol-runs/{id}/scans',
    permission: 'patrols.walk',
    input: z.object({
      ...input.stamp,
      ...scanInput,
      lat: input.latitude.nullish(),
      lng: input.longitude.nullish(),
      accuracy_m: input.accuracy.nullish(),
      mocked: z.boolean().optional(),
    }),
    reply: scan,
    status: 201,
    records: ['patrol_run'],
  },
  skipCheckpoint: {
    summary: 'Say why a checkpoint cannot be reached. It still counts as missing',
    method: 'POST',
    path: '/patrol-runs/{id}/skips',
    permission: 'patrols.walk',
    input: z.object({ ...input.stamp, checkpoint_id: input.id, reason: input.text(1000).min(1) }),
    reply: skip,
    status: 201,
    records: ['patrol_run'],
  },
  addSkipPhoto: skipPhotos.add,
  getSkipPhoto: skipPhotos.get,
  finishRun: {
    summary: 'Finish a run',
    method: 'POST',
    path: '/patrol-runs/{id}/finish',
    permission: 'patrols.walk',
    input: z.object(input.stamp),
    reply: startedRun,
    records: ['patrol_run'],
  },
} as const satisfies Endpoints;
