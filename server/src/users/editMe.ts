import type { Received } from '@keyround/core/api/contract';
import type { AccountContext } from '../platform/context';
import { columnsOf } from '../platform/database/conditions';

export async function editMe({ db, caller }: AccountContext, input: Received<'editMe'>) {
  const changes = columnsOf(input);
  if (Object.keys(changes).length > 0)
    await db.updateTable('users').set(changes).where('id', '=', caller.id).execute();
  return caller.id;
}
