import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { assignee, evacuation, evacuationResult, personOnSite } from './records';

const evacuationWrite = {
  method: 'POST',
  permission: 'attendance.manage',
  reply: evacuation,
  records: ['evacuation'],
} as const;

export const evacuationSorts = ['time', 'started_by', 'length', 'missing'] as const;

export const rollCallEndpoints = {
  listOnSite: {
    summary: 'List everyone who is checked in at a site now, by name, on one page',
    method: 'GET',
    path: '/sites/{id}/on-site',
    permission: 'attendance.manage',
    reply: reply.pageOf(personOnSite),
    records: ['attendance', 'patrol_run', 'work_order'],
  },
  listAssignees: {
    summary: 'List who can take a work order: those on site first, and those on leave today last',
    method: 'GET',
    path: '/assignees',
    permission: 'work_orders.manage',
    input: z.object({ site_id: input.id, q: input.text() }).partial().extend(input.paging),
    reply: reply.pageOf(assignee),
    records: ['user', 'attendance', 'leave', 'work_order'],
  },
  startEvacuation: {
    ...evacuationWrite,
    summary: 'Start an evacuation’s roll call, or join the one that is under way at the site',
    path: '/evacuations',
    input: z.object({ site_id: input.id }),
    status: 201,
  },
  markEvacuee: {
    ...evacuationWrite,
    summary: 'Tick a person off, or take the tick back. One made before the end counts whenever it arrives',
    path: '/evacuations/{id}/marks',
    input: z.object({ user_id: input.id, accounted_for: z.boolean() }),
  },
  endEvacuation: {
    ...evacuationWrite,
    summary: 'End the roll call, and keep its result',
    path: '/evacuations/{id}/end',
    input: z.object({ note: input.text(input.MAX_NOTE_CHARS).optional() }),
  },
  getEvacuation: {
    summary: 'Read an evacuation with its people, by name',
    method: 'GET',
    path: '/evacuations/{id}',
    permission: 'attendance.manage',
    reply: evacuation,
    records: ['evacuation', 'attendance'],
  },
  getMyEvacuations: {
    summary: 'Read the evacuations that are under way at one’s sites',
    method: 'GET',
    path: '/me/evacuations',
    permission: 'attendance.manage',
    reply: z.object({ evacuations: z.array(evacuation) }),
    records: ['evacuation', 'attendance'],
  },
  listEvacuations: {
    summary: 'List the results of the evacuations that have ended, latest first',
    method: 'GET',
    path: '/evacuations',
    permission: 'attendance.manage',
    input: z.object({
      site_id: input.id.optional(),
      ...input.sorting(evacuationSorts, 'desc'),
      ...input.paging,
    }),
    reply: reply.pageOf(evacuationResult),
    records: ['evacuation'],
  },
} as const satisfies Endpoints;
