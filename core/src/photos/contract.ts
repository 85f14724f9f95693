import { z } from 'zod';
import type { Permission } from '../access/permissions';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import type { RecordType } from '../api/recordTypes';
import * as reply from '../api/replies';
import { MAX_PHOTO_BYTES, MAX_PHOTOS } from './limits';

/** What can have photos, and where it lives in the API. */
export const photoOwnerPaths = {
  asset: '/assets',
  attendance: '/attendance',
  work_order: '/work-orders',
  work_order_event: '/work-order-events',
  patrol_skip: '/patrol-skips',
  incident: '/incidents',
  request: '/requests',
} as const;
export type PhotoOwnerKind = keyof typeof photoOwnerPaths;

export const photo = z.object({
  id: reply.id,
  path: z.string().meta({ description: 'Where it is stored: org/entity/id/n.jpg' }),
  url: z.string().meta({ description: 'Where to read it on this server, with the bearer header' }),
  width: z.number(),
  height: z.number(),
});
export type Photo = z.output<typeof photo>;

/** The endpoints for one kind of record's photos. Its contract names the ones that it wants. */
export function photoEndpoints(
  kind: PhotoOwnerKind,
  { read, write = read, records }: { read: Permission; write?: Permission; records: readonly RecordType[] },
) {
  const path = `${photoOwnerPaths[kind]}/{id}/photos` as const;
  const thing = kind.replaceAll('_', ' ');
  return {
    add: {
      summary: `Add a photo to the ${thing}, which holds up to ${MAX_PHOTOS}`,
      method: 'POST',
      path,
      permission: write,
      input: z.object({ client_id: input.id }),
      upload: { field: 'photo', maxBytes: MAX_PHOTO_BYTES },
      reply: photo,
      status: 201,
      records,
    },
    get: {
      summary: `Read a photo of the ${thing}`,
      method: 'GET',
      path: `${path}/{photo_id}`,
      permission: read,
      reply: z.never(),
      download: 'image/jpeg',
      records: [],
    },
    remove: {
      summary: `Remove a photo from the ${thing}`,
      method: 'DELETE',
      path: `${path}/{photo_id}`,
      permission: write,
      reply: reply.nothing,
      records,
    },
  } as const satisfies Endpoints;
}
