import type { Received } from '@keyround/core/api/contract';
import { sevenDaysFrom } from '@keyround/core/values/dateRange';
import { groupBy } from '@keyround/core/values/groupBy';
import { plusDays } from '@keyround/core/values/time';
import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../platform/context';
import { matching } from '../platform/database/conditions';
import { getSite } from '../sites/readSites';
import { addShifts } from './addShifts';
import { isCover } from './readEntries';
import { worksAt } from './readWeek';
import { datedWithin } from './scope';
import { shiftOn } from './shiftTimes';
import { templateInUse, visibleTemplates } from './templates';

/** Leaves out archived shifts, one-off cover, and people who no longer work at the site. */
export async function copyRosterWeek(ctx: MemberContext, input: Received<'copyRosterWeek'>) {
  const site = await getSite(ctx, { id: input.site_id });
  const templates = input.template_id
    ? [await templateInUse(ctx, input.template_id)]
    : await visibleTemplates(ctx)
        .where(matching({ 'template.site_id': site.id, 'template.archived': false, 'sites.archived': false }))
        .forShare('template')
        .execute();
  const week = await ctx.db
    .selectFrom('roster_entries as entry')
    .innerJoin('users', 'users.id', 'entry.user_id')
    .select(['template_id', 'user_id', 'date'])
    .where(matching({ 'entry.org_id': site.org_id, 'entry.site_id': site.id, agreed_start: false }))
    .where(datedWithin('date', sevenDaysFrom(input.from)))
    .where((eb) => eb.not(isCover('entry')))
    .where(worksAt(site.id))
    .execute();

  const planned = templates.flatMap((template) => {
    const days = groupBy(
      week.filter((entry) => entry.template_id === template.id),
      (entry) => entry.date,
    );
    return [...days].flatMap(([date, entries]) => {
      const shift = shiftOn(template, plusDays(date, 7));
      return entries.map(({ user_id }) => ({ ...shift, id: randomUUID(), user_id }));
    });
  });
  return addShifts(ctx, site.id, planned, { dryRun: input.dry_run });
}
