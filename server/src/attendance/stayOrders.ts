import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import type { MemberContext } from '../platform/context';
import { byKeys, byNameOf, idsOf, isAmong } from '../platform/database/orders';
import { rowsAfter, type Stretch } from '../platform/database/paging';
import { stayProblem } from './conditions';
import { lastMoment } from './storedStays';

const id = sql.ref('stays.id');
const byTime = [sql.ref('stays.date'), sql.ref('stays.in_at'), id];

/** Of the one thing that a list says about a stay, with what needs a manager first. The index `stays_by_status` repeats it. */
const statusRank = (problem: Expression<unknown>) => sql`(case
  when stays.cancelled then 8
  when in_claimed or out_claimed or ${problem} = 'claimed' then 0
  when ${problem} = 'no_check_out' then 1
  when ${problem} = 'too_long' then 2
  when ${problem} = 'overlap' then 3
  when in_status = 'late' then 4
  when in_status = 'unscheduled' or out_status = 'unscheduled' then 6
  when out_status = 'early_leave' then 5
  else 7
end)`;

/** An open stay gains a problem by the clock alone, which no index can know. So all of those join the shortlist. */
const byStatus = ({ now }: MemberContext, { direction }: Pick<Stretch, 'direction'>) => ({
  by: [statusRank(stayProblem(now)), ...byTime],
  direction,
  shortlist<DB, Table extends keyof DB, Row>(query: SelectQueryBuilder<DB, Table, Row>, wanted: Stretch) {
    const ids = idsOf(query, 'stays');
    const stored = [statusRank(sql.ref('stays.problem')), ...byTime];
    const ended = rowsAfter(ids.where(sql<boolean>`not stays.open`), stored, wanted);
    return isAmong('stays', sql`${ended} union all ${ids.where(sql<boolean>`stays.open`)}`);
  },
});

export const stayOrders = {
  time: byKeys(byTime),
  name: byNameOf('users', 'stays.user_id', [lastMoment, id]),
  site: byNameOf('sites', 'stays.site_id', byTime),
  length: byKeys([sql`coalesce(out_at - in_at, interval '0')`, id]),
  status: byStatus,
};
