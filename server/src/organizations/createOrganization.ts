import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { AccountContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';

export async function createOrganization(
  { db, caller, now }: AccountContext,
  input: Received<'createOrganization'>,
) {
  const id = newRecordId(input);
  await db
    .insertInto('organizations')
    .values({ ...columnsOf(input), id, created_at: now })
    .execute();
  await db
    .updateTable('users')
    .set({ org_id: id, role: 'admin' })
    .where('id', '=', caller.id)
    .where('org_id', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Problem('already_in_organization'));
  return id;
}
