import type { Received } from '@keyround/core/api/contract';
import type { DateRange } from '@keyround/core/values/dateRange';
import { plusDays, type CalendarDate } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { idList, isAnyOf, matching, notFound } from '../platform/database/conditions';
import { readPage } from '../platform/database/paging';
import { groupBy } from '@keyround/core/values/groupBy';
import { datedWithin, listedFor } from './scope';

/** Whether a check-in was matched with the `roster_entries` row. */
export const isCheckedInto = sql<boolean>`exists(
  select from stay_parts part join stays on stays.org_id = part.org_id and stays.id = part.stay_id
  where part.org_id = roster_entries.org_id and part.roster_entry_id = roster_entries.id
    and part.position = 0 and stays.in_status != 'unscheduled'
)`;

/** Whether the row of `table` stands in for someone else's shift. */
export const isCover = (table: string) => sql<boolean>`exists(
  select from roster_entries gap where gap.org_id = ${sql.id(table, 'org_id')} and gap.cover_entry_id = ${sql.id(table, 'id')}
)`;

const visibleEntries = ({ db, caller }: MemberContext) =>
  db.selectFrom('roster_entries').selectAll().where(listedFor(caller, 'roster_entries'));

export const getRosterEntry = (ctx: MemberContext, { id }: { id: string }) =>
  visibleEntries(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export function listRosterEntries(ctx: MemberContext, input: Received<'listRosterEntries'>) {
  const { site_id, user_id, template_id, date } = input;
  const entries = visibleEntries(ctx)
    .where(matching({ site_id, user_id, template_id, date }))
    .where(datedWithin('date', input));
  return readPage(entries, input, { by: ['date', 'starts_at', 'id'] });
}

/** A shift lasts up to a day, and sites may be a day apart. */
const MARGIN_DAYS = 2;

const readShifts = compiledOnce((db, { userIds, ...dates }: Blanks<DateRange & { userIds: string[] }>) =>
  db
    .selectFrom('roster_entries')
    .select(['id', 'user_id', 'site_id', 'template_id', 'date', 'name'])
    .select(['starts_at', 'ends_at', 'grace_min', 'on_leave', 'retimed_at'])
    .where(isAnyOf('user_id', idList(userIds)))
    .where(datedWithin('date', dates))
    .orderBy('starts_at')
    .orderBy('id'),
);

/** Each person’s shifts, at any site, that could touch these dates or any between them. */
export async function shiftsAround(ctx: Context, userIds: string[], dates: CalendarDate[]) {
  const inOrder = dates.toSorted();
  const [first, last] = [inOrder[0], inOrder.at(-1)];
  const around = first && last && { from: plusDays(first, -MARGIN_DAYS), to: plusDays(last, MARGIN_DAYS) };
  const shifts = around ? await readShifts(ctx, { userIds: [...new Set(userIds)], ...around }) : [];
  return groupBy(shifts, (shift) => shift.user_id);
}
