import type { Received } from '@keyround/core/api/contract';
import { usualCategories, usualCategory } from '@keyround/core/requests/categories';
import { searchText } from '@keyround/core/values/searchText';
import { emit, type MemberContext } from '../platform/context';
import { inOrganization } from '../platform/scope';

export async function getRequestCategories({ db, caller }: MemberContext) {
  const own = await db
    .selectFrom('request_categories')
    .select('names')
    .where(inOrganization(caller, 'request_categories'))
    .executeTakeFirst();
  return own ?? { names: usualCategories };
}

export async function setRequestCategories(ctx: MemberContext, input: Received<'setRequestCategories'>) {
  const { orgId } = ctx.caller;
  const names = input.names
    .map((name) => usualCategory(name) ?? name)
    .filter((name, index, all) => all.map(searchText).indexOf(searchText(name)) === index);
  await ctx.db
    .insertInto('request_categories')
    .values({ org_id: orgId, names })
    .onConflict((conflict) => conflict.column('org_id').doUpdateSet({ names }))
    .execute();
  await emit(ctx, 'record.changed', {
    type: 'organization',
    id: orgId,
    orgId,
    siteId: null,
    alsoRoles: ['occupant'],
  });
  return { names };
}
