import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { AccountContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';
import { newRecordId } from '../platform/http/handler';

/** On a server that is joined by invite only the first account may, and only while there is nothing to be invited to. */
export async function mayCreateOrganization({ db, caller, settings }: AccountContext) {
  if (settings.SIGN_UP === 'open') return true;
  const accounts = db.selectFrom('users').select('id').where('deleted', 'is', false).limit(1);
  if (await accounts.where('org_id', 'is not', null).executeTakeFirst()) return false;
  return (await accounts.orderBy('created_order').executeTakeFirst())?.id === caller.id;
}

export async function createOrganization(ctx: AccountContext, input: Received<'createOrganization'>) {
  const { db, caller, now } = ctx;
  if (!(await mayCreateOrganization(ctx))) throw new Problem('sign_up_by_invite');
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
