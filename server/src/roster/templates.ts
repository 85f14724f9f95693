import type { Received } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import type { Context, MemberContext } from '../platform/context';
import { columnsOf, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { newRecordId } from '../platform/http/handler';
import { atOwnSites, inOrganization } from '../platform/scope';
import { getSite } from '../sites/readSites';
import { announceTemplate } from './events';
import { retimeComingShifts } from './retimeComingShifts';

export const zonedTemplates = ({ db }: Context) =>
  db
    .selectFrom('shift_templates as template')
    .innerJoin('sites', (join) =>
      join.onRef('sites.org_id', '=', 'template.org_id').onRef('sites.id', '=', 'template.site_id'),
    )
    .selectAll('template')
    .select(['sites.timezone', 'sites.archived as site_archived']);

export const visibleTemplates = (ctx: MemberContext) =>
  zonedTemplates(ctx).where(atOwnSites(ctx.caller, 'template'));

const oneTemplate = (ctx: MemberContext, id: string) => visibleTemplates(ctx).where('template.id', '=', id);

export const getShiftTemplate = (ctx: MemberContext, { id }: { id: string }) =>
  oneTemplate(ctx, id).executeTakeFirstOrThrow(notFound);

/** A template to roster people on. An edit of it waits, so that it reaches the new entries too. */
export async function templateInUse(ctx: MemberContext, id: string) {
  const template = await oneTemplate(ctx, id).forShare('template').executeTakeFirstOrThrow(notFound);
  if (template.archived || template.site_archived) throw new Problem('shift_archived');
  return template;
}

export const listShiftTemplates = (ctx: MemberContext, input: Received<'listShiftTemplates'>) =>
  readPage(
    visibleTemplates(ctx).where(
      matching({ 'template.site_id': input.site_id, 'template.archived': input.archived }),
    ),
    input,
    { by: ['template.start_time', 'template.id'] },
  );

export async function createShiftTemplate(ctx: MemberContext, input: Received<'createShiftTemplate'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const template = await ctx.db
    .insertInto('shift_templates')
    .values({ ...columnsOf(input), org_id: site.org_id, id: newRecordId(input) })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceTemplate(ctx, null, template);
  return template.id;
}

export async function editShiftTemplate(ctx: MemberContext, input: Received<'editShiftTemplate'>) {
  const before = await oneTemplate(ctx, input.id)
    .forNoKeyUpdate('template')
    .executeTakeFirstOrThrow(notFound);
  const changes = columnsOf(input);
  if (Object.keys(changes).length === 0) return before.id;
  const after = await ctx.db
    .updateTable('shift_templates')
    .set(changes)
    .where(inOrganization(ctx.caller, 'shift_templates'))
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await retimeComingShifts(ctx, { ...before, ...after });
  await announceTemplate(ctx, before, after);
  return after.id;
}
