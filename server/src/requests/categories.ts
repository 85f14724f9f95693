import type { Received } from '@keyround/core/api/contract';
import { usualCategories, usualCategory } from '@keyround/core/requests/categories';
import { searchText } from '@keyround/core/values/searchText';
import { emit, type Context, type MemberContext } from '../platform/context';

export async function categoriesOf({ db }: Context, orgId: string) {
  const own = await db
    .selectFrom('request_categories')
    .select('names')
    .where('org_id', '=', orgId)
    .executeTakeFirst();
  return own?.names ?? usualCategories;
}

export const getRequestCategories = async (ctx: MemberContext) => ({
  names: await categoriesOf(ctx, ctx.caller.orgId),
});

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
