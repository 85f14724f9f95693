import { DAY_MS, plusMs } from '@keyround/core/values/time';
import { sql, type Expression } from 'kysely';
import { openPhoto } from '../photos/readPhotos';
import { removePhotos } from '../photos/removePhotos';
import { storePhoto } from '../photos/storePhoto';
import type { Context, MemberContext } from '../platform/context';
import { transact } from '../platform/database/transact';
import { getAttendance } from './readRecords';

const DELETED_AT_ONCE = 200;

type RecordKey = { org_id: string; id: string };

const ownerOf = ({ org_id, id }: RecordKey) => ({ kind: 'attendance', orgId: org_id, id }) as const;

const setPath = ({ db }: Context, record: RecordKey, selfie_path: string | null) =>
  db
    .updateTable('attendance')
    .set({ selfie_path })
    .where((eb) => eb.and(record))
    .execute();

export async function storeSelfie(ctx: Context, record: RecordKey, jpeg: Buffer) {
  const { path } = await storePhoto(ctx, ownerOf(record), jpeg);
  await setPath(ctx, record, path);
}

export const getSelfie = async (ctx: MemberContext, { id, photo_id }: { id: string; photo_id: string }) =>
  openPhoto(ctx, ownerOf(await getAttendance(ctx, { id })), photo_id);

async function deleteSelfies(ctx: Context, which: Expression<boolean>) {
  const deleteSome = async (tx: Context) => {
    const records = await tx.db
      .selectFrom('attendance')
      .select(['org_id', 'id'])
      .where('selfie_path', 'is not', null)
      .where(which)
      .limit(DELETED_AT_ONCE)
      .execute();
    for (const record of records) {
      await removePhotos(tx, ownerOf(record));
      await setPath(tx, record, null);
    }
    return records.length === DELETED_AT_ONCE;
  };
  let hasMore = true;
  while (hasMore) hasMore = await transact(ctx, deleteSome);
}

export const deleteOldSelfies = (ctx: Context) =>
  deleteSelfies(ctx, sql`received_at <= ${plusMs(ctx.now, -ctx.settings.SELFIE_RETENTION_DAYS * DAY_MS)}`);

export const deleteSelfiesOf = (ctx: Context, { userId }: { userId: string }) =>
  deleteSelfies(ctx, sql`user_id = ${userId}`);
