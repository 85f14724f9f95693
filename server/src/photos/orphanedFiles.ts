import { DAY_MS, isBefore, plusMs } from '@keyround/core/values/time';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { transact } from '../platform/database/transact';
import { lockPhotosOf } from './storePhoto';

/** Time to notice that the wrong database was restored, before the photos that it does not know of go. */
const GRACE_MS = 30 * DAY_MS;
const CHECKED_AT_ONCE = 1000;
/** A photo, or the draft of one. Whatever else lies in the store is not ours. */
const OUR_PATH = /^[^/]+\/\w+\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/\d+\.jpg(\.[\da-f-]+\.part)?$/;

type Candidate = { path: string; ownerId: string };

async function withoutPhoto({ db }: Context, orgId: string, candidates: Candidate[]) {
  const ownerIds = candidates.map(({ ownerId }) => ownerId);
  const photos = await db
    .selectFrom('photos')
    .select('path')
    .where('org_id', '=', orgId)
    .where(isAnyOf('owner_id', ownerIds))
    .where('removed_at', 'is', null)
    .execute();
  const wanted = new Set(photos.map(({ path }) => path));
  return candidates.filter(({ path }) => !wanted.has(path));
}

async function deleteOrphansAmong(ctx: Context, orgId: string, candidates: Candidate[]) {
  for (const orphan of await withoutPhoto(ctx, orgId, candidates)) {
    // A retried upload takes the same path, and may be doing so now.
    await transact(ctx, async (tx) => {
      await lockPhotosOf(tx, { orgId, id: orphan.ownerId });
      for (const { path } of await withoutPhoto(tx, orgId, [orphan])) await tx.files.remove(path);
    });
  }
}

/** A file is stored before its write commits, so a write that fails at the last moment leaves one behind. */
export async function deleteOrphanedFiles(ctx: Context) {
  const oldEnough = plusMs(ctx.now, -GRACE_MS);
  for (const { id: orgId } of await ctx.db.selectFrom('organizations').select('id').execute()) {
    const candidates: Candidate[] = [];
    for await (const { path, storedAt } of ctx.files.list(orgId)) {
      const ownerId = OUR_PATH.exec(path)?.[1];
      if (ownerId && isBefore(storedAt, oldEnough)) candidates.push({ path, ownerId });
      if (candidates.length === CHECKED_AT_ONCE) await deleteOrphansAmong(ctx, orgId, candidates.splice(0));
    }
    await deleteOrphansAmong(ctx, orgId, candidates);
  }
}
