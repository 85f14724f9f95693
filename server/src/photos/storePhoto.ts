import { MAX_PHOTOS } from '@keyround/core/photos/limits';
import { Problem } from '@keyround/core/problems/problem';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import type { Context } from '../platform/context';
import { ownedBy, type PhotoOwner } from './readPhotos';

/** Waits for any other transaction that is storing or deleting a file of this record. */
export const lockPhotosOf = ({ db }: Context, { orgId, id }: Omit<PhotoOwner, 'kind'>) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`photos:${orgId}:${id}`}, 0))`.execute(db);

/** Says what room is left, which stays so until the transaction ends. */
async function takeTurn(ctx: Context, owner: PhotoOwner) {
  await lockPhotosOf(ctx, owner);
  const all = await ctx.db.selectFrom('photos').select('removed_at').where(ownedBy(owner)).execute();
  return { next: all.length + 1, room: MAX_PHOTOS - all.filter((photo) => !photo.removed_at).length };
}

async function put(ctx: Context, owner: PhotoOwner, jpeg: Buffer, id: string, number: number) {
  const path = `${owner.orgId}/${owner.kind}/${owner.id}/${number}.jpg`;
  const { width, height } = await sharp(jpeg).metadata();
  await ctx.db
    .insertInto('photos')
    .values({
      org_id: owner.orgId,
      id,
      owner_kind: owner.kind,
      owner_id: owner.id,
      number,
      path,
      width,
      height,
      created_at: ctx.now,
    })
    .execute();
  await ctx.files.put(path, jpeg);
  return { id, path };
}

/** Stores what `preparePhoto` gave. Call it after all that can refuse the write, since a rollback leaves the file. */
export async function storePhoto(ctx: Context, owner: PhotoOwner, jpeg: Buffer, id: string = randomUUID()) {
  const { next, room } = await takeTurn(ctx, owner);
  if (room === 0) throw new Problem('too_many_photos', { limit: MAX_PHOTOS });
  return put(ctx, owner, jpeg, id, next);
}

/** Gives a record its own copies of another's photos, as many as it has room for; or of just one of them. */
export async function copyPhotos(ctx: Context, from: PhotoOwner, to: PhotoOwner, onlyPhotoId?: string) {
  let query = ctx.db.selectFrom('photos').select('path').where(ownedBy(from)).where('removed_at', 'is', null);
  if (onlyPhotoId) query = query.where('id', '=', onlyPhotoId);
  const originals = await query.orderBy('number').execute();
  if (originals.length === 0) return;
  const { next, room } = await takeTurn(ctx, to);
  let number = next;
  for (const { path } of originals.slice(0, room)) {
    const content = await ctx.files.open(path);
    if (content) await put(ctx, to, await buffer(content), randomUUID(), number++);
  }
}
