import { API_PREFIX } from '@keyround/core/api/endpoint';
import { photoOwnerPaths, type Photo, type PhotoOwnerKind } from '@keyround/core/photos/contract';
import { sql } from 'kysely';
import type { Context } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { Download } from '../platform/http/download';

export interface PhotoOwner {
  kind: PhotoOwnerKind;
  orgId: string;
  id: string;
}

export const ownedBy = ({ kind, orgId, id }: PhotoOwner) =>
  sql<boolean>`photos.org_id = ${orgId} and photos.owner_id = ${id} and photos.owner_kind = ${kind}`;

export const photoUrl = (kind: PhotoOwnerKind) =>
  sql<string>`${sql.lit(`${API_PREFIX}${photoOwnerPaths[kind]}/`)} || photos.owner_id || '/photos/' || photos.id`;

const fromPhotosOf = (kind: PhotoOwnerKind, table: string) => sql`from photos
  where photos.org_id = ${sql.ref(`${table}.org_id`)} and photos.owner_id = ${sql.ref(`${table}.id`)}
    and photos.owner_kind = ${sql.lit(kind)} and photos.removed_at is null`;

/** The photos of the `table` row in the enclosing query, as replies carry them. */
export const photosOf = (kind: PhotoOwnerKind, table: string) => sql<Photo[]>`(
  select coalesce(json_agg(json_build_object(
    'id', photos.id, 'path', photos.path, 'url', ${photoUrl(kind)}, 'width', photos.width, 'height', photos.height
  ) order by photos.number), '[]') ${fromPhotosOf(kind, table)}
)`;

export const photoPathsOf = (kind: PhotoOwnerKind, table: string) =>
  sql<string[]>`array(select photos.path ${fromPhotosOf(kind, table)} order by photos.number)`;

/** The picture itself, for a caller who has been found to see its owner. */
export async function openPhoto({ db, files }: Context, owner: PhotoOwner, photoId: string) {
  const { path } = await db
    .selectFrom('photos')
    .select('path')
    .where(ownedBy(owner))
    .where('id', '=', photoId)
    .where('removed_at', 'is', null)
    .executeTakeFirstOrThrow(notFound);
  const content = await files.open(path);
  if (!content) throw notFound();
  return new Download(content);
}
