import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { labelFields, labelInput } from '../tags/contract';

const checkpointInput = z.object({
  name: input.line,
  lat: input.latitude,
  lng: input.longitude,
  instruction: input.text(1000).optional(),
  ...labelInput,
});

/** Only managers get its codes. */
const checkpoint = z.object(labelFields).partial().extend({
  id: reply.id,
  site_id: reply.id,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  instruction: z.string(),
  archived: z.boolean(),
});
export type Checkpoint = z.output<typeof checkpoint>;

export const checkpointSorts = ['name', 'site'] as const;

export const checkpointEndpoints = {
  listCheckpoints: {
    summary: 'List checkpoints, by name. Only managers get their codes',
    method: 'GET',
    path: '/checkpoints',
    permission: 'routes.read',
    input: z.object({
      q: input.text().optional(),
      site_id: input.id.optional(),
      archived: input.flag.default(false),
      ...input.sorting(checkpointSorts),
      ...input.paging,
    }),
    reply: reply.pageOf(checkpoint),
    records: ['checkpoint'],
  },
  getCheckpoint: {
    summary: 'Read a checkpoint. Only managers get its codes',
    method: 'GET',
    path: '/checkpoints/{id}',
    permission: 'routes.read',
    reply: checkpoint,
    records: ['checkpoint'],
  },
  createCheckpoint: {
    summary: 'Create a checkpoint with a new QR label',
    method: 'POST',
    path: '/checkpoints',
    permission: 'routes.manage',
    input: checkpointInput.extend({ site_id: input.id }),
    reply: checkpoint,
    status: 201,
    records: ['checkpoint'],
  },
  editCheckpoint: {
    summary: 'Edit, archive or restore a checkpoint, or bind a tag to it',
    method: 'PATCH',
    path: '/checkpoints/{id}',
    permission: 'routes.manage',
    input: checkpointInput.extend({ archived: z.boolean() }).partial(),
    reply: checkpoint,
    records: ['checkpoint'],
  },
  replaceCheckpointLabel: {
    summary: 'Give a checkpoint a new QR label, and revoke the old one',
    method: 'POST',
    path: '/checkpoints/{id}/replace-label',
    permission: 'routes.manage',
    reply: checkpoint,
    records: ['checkpoint'],
  },
} as const satisfies Endpoints;
