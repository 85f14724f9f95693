import type { EndpointName } from '@keyround/core/api/contract';
import type { Actor } from '@keyround/dev/server/actor';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const plainPicture = (width = 64, height = 48, background = 'orange') =>
  sharp({ create: { width, height, channels: 3, background } });

export const photoFile = async (picture = plainPicture().jpeg()) =>
  new Blob([await picture.toBuffer()], { type: 'image/jpeg' });

/** Adds a photo to a record by an endpoint such as `addAssetPhoto`. */
export const addPhoto = async (
  person: Actor,
  endpoint: EndpointName & `add${string}Photo`,
  { id }: { id: string },
) => person.call(endpoint, { id, client_id: randomUUID() }, { file: await photoFile() });
