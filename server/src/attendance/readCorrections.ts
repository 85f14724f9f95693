import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { listedFor, readableBy } from '../roster/scope';

export const namedCorrections = ({ db, caller }: MemberContext, scope = readableBy) =>
  db
    .selectFrom('corrections')
    .innerJoin('users as person', 'person.id', 'corrections.user_id')
    .leftJoin('users as manager', 'manager.id', 'corrections.decided_by')
    .selectAll('corrections')
    .select(['person.name as user_name', 'manager.name as decided_by_name'])
    .where(scope(caller, 'corrections'));

export const getCorrection = (ctx: MemberContext, { id }: { id: string }) =>
  namedCorrections(ctx).where('corrections.id', '=', id).executeTakeFirstOrThrow(notFound);

export function listCorrections(ctx: MemberContext, input: Received<'listCorrections'>) {
  const { user_id, site_id, status } = input;
  const corrections = namedCorrections(ctx, listedFor).where(
    matching({ user_id, site_id, 'corrections.status': status }),
  );
  return readPage(corrections, input, { by: ['arrival_order'], direction: 'desc' });
}
