import type { Received } from '@keyround/core/api/contract';
import type { AttendanceFlag, AttendanceRecord } from '@keyround/core/attendance/records';
import type { Photo } from '@keyround/core/photos/contract';
import { sql } from 'kysely';
import { photosOf } from '../photos/readPhotos';
import type { MemberContext } from '../platform/context';
import { compiledPerRole, type Blanks } from '../platform/database/compiledOnce';
import { found, matching } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import type { Viewing } from '../platform/scope';
import { listedFor, readableBy } from '../roster/scope';

const selfie = sql<
  Photo[]
>`case when selfie_path is null then '[]' else ${photosOf('attendance', 'attendance')} end`;

export const deviceRecords = ({ db, caller }: Viewing, scope = readableBy) =>
  db
    .selectFrom('attendance')
    .selectAll()
    .select(['id as client_id', selfie.as('photos')])
    .$narrowType<{ flags: AttendanceFlag[] }>()
    .where(scope(caller, 'attendance'));

const readRecord = compiledPerRole((ctx, { id }: Blanks<{ id: string }>) =>
  deviceRecords(ctx).where('id', '=', id),
);

export const getAttendance = (
  ctx: MemberContext,
  { id }: { id: string },
): Promise<AttendanceRecord & { org_id: string }> => readRecord(ctx, { id }).then(found);

export function listAttendance(ctx: MemberContext, input: Received<'listAttendance'>) {
  const { user_id, site_id, type, status } = input;
  const records = deviceRecords(ctx, listedFor).where(matching({ user_id, site_id, type, status }));
  return readPage(records, input, { by: ['at', 'arrival_order'], direction: 'desc' });
}
