import type { PhotoOwnerKind } from '@keyround/core/photos/contract';
import type { MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { write, writeRecord } from '../platform/http/handler';
import { inOrganization } from '../platform/scope';
import { preparePhoto } from './preparePhoto';
import { openPhoto, photoUrl } from './readPhotos';
import { removePhotos } from './removePhotos';
import { storePhoto } from './storePhoto';

type Lookup<Found> = (ctx: MemberContext, record: { id: string; at?: string }) => Promise<Found>;
type OnePhoto = { id: string; photo_id: string };

interface PhotoRules<Owner> {
  /** Finds the record among those whose photos the caller may see, or refuses. */
  read: Lookup<unknown>;
  /** The same, for adding and removing. A photo that waited on a phone says when it was taken. */
  write: Lookup<Owner>;
  /** Announces the change to the record. */
  changed: (ctx: MemberContext, owner: Owner, photoId: string) => Promise<unknown>;
}

/** The handlers that match `photoEndpoints`. */
export function photoHandlers<Owner>(kind: PhotoOwnerKind, rules: PhotoRules<Owner>) {
  const ownerOf = ({ caller }: MemberContext, id: string) => ({ kind, orgId: caller.orgId, id });

  async function add(
    ctx: MemberContext,
    { id, client_id, at }: { id: string; client_id: string; at?: string },
  ) {
    const owner = await rules.write(ctx, { id, at });
    await storePhoto(ctx, ownerOf(ctx, id), ctx.upload as Buffer, client_id);
    await rules.changed(ctx, owner, client_id);
    return client_id;
  }

  const describe = (ctx: MemberContext, { id }: { id: string }) =>
    ctx.db
      .selectFrom('photos')
      .select(['id', 'path', 'width', 'height', photoUrl(kind).as('url')])
      .where(inOrganization(ctx.caller, 'photos'))
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);

  async function get(ctx: MemberContext, { id, photo_id }: OnePhoto) {
    await rules.read(ctx, { id });
    return openPhoto(ctx, ownerOf(ctx, id), photo_id);
  }

  async function remove(ctx: MemberContext, { id, photo_id }: OnePhoto) {
    const owner = await rules.write(ctx, { id });
    if ((await removePhotos(ctx, ownerOf(ctx, id), photo_id)) === 0) throw notFound();
    await rules.changed(ctx, owner, photo_id);
    return {};
  }

  return { add: { ...writeRecord(add, describe), prepareUpload: preparePhoto }, get, remove: write(remove) };
}
