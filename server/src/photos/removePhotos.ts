import type { Context } from '../platform/context';
import { enqueue } from '../platform/jobs/enqueue';
import { ownedBy, type PhotoOwner } from './readPhotos';

declare module '../platform/jobs/enqueue' {
  interface Jobs {
    deletePhotoFiles: { paths: string[] };
  }
}

/** Removes a record's photos, or just one, and says how many. A job deletes the files once this has committed. */
export async function removePhotos(ctx: Context, owner: PhotoOwner, onlyPhotoId?: string) {
  let removal = ctx.db
    .updateTable('photos')
    .set({ removed_at: ctx.now })
    .where(ownedBy(owner))
    .where('removed_at', 'is', null);
  if (onlyPhotoId) removal = removal.where('id', '=', onlyPhotoId);
  const paths = (await removal.returning('path').execute()).map(({ path }) => path);
  if (paths.length > 0) await enqueue(ctx, 'deletePhotoFiles', { paths });
  return paths.length;
}

export async function deletePhotoFiles({ files }: Context, { paths }: { paths: string[] }) {
  for (const path of paths) await files.remove(path);
}
