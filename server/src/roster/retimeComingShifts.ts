import { EARLIEST_CHECK_IN_MS } from '@keyround/core/attendance/shiftMatch';
import { earlierOf, isBefore, plusMs } from '@keyround/core/values/time';
import type { Context } from '../platform/context';
import { isAnyOf } from '../platform/database/conditions';
import { announceRoster } from './events';
import { lockPeople } from './lockPeople';
import { isCheckedInto } from './readEntries';
import { shiftOn, type ZonedTemplate } from './shiftTimes';

/** Makes shifts follow their template, where they have begun by neither the old times nor the new. */
export async function retimeComingShifts(ctx: Context, template: ZonedTemplate & { org_id: string }) {
  const ofTemplate = {
    org_id: template.org_id,
    site_id: template.site_id,
    template_id: template.id,
    agreed_start: false,
  };
  const coming = await ctx.db
    .selectFrom('roster_entries')
    .select(['id', 'user_id', 'date', 'starts_at', 'ends_at'])
    .where((eb) => eb.and(ofTemplate))
    .where('starts_at', '>', ctx.now)
    .execute();
  await lockPeople(
    ctx,
    coming.map((entry) => entry.user_id),
  );

  const before = new Map(coming.map((entry) => [entry.id, entry]));
  const updated = [];
  for (const date of new Set(coming.map((entry) => entry.date))) {
    const shift = shiftOn(template, date);
    if (!isBefore(ctx.now, shift.starts_at)) continue;
    const entries = await ctx.db
      .updateTable('roster_entries')
      .set(shift)
      .where((eb) => eb.and({ ...ofTemplate, date }))
      .where('starts_at', '>', ctx.now)
      .where((eb) => eb.not(isCheckedInto))
      .returningAll()
      .execute();
    updated.push(...entries);
  }
  const moved = updated.filter(
    ({ id, starts_at, ends_at }) =>
      starts_at !== before.get(id)?.starts_at || ends_at !== before.get(id)?.ends_at,
  );
  // A check-in for one of these may be waiting on a phone.
  const horizon = plusMs(ctx.now, EARLIEST_CHECK_IN_MS);
  const imminent = moved.filter(({ id, starts_at }) =>
    isBefore(earlierOf(starts_at, before.get(id)?.starts_at ?? starts_at), horizon),
  );
  await ctx.db
    .updateTable('roster_entries')
    .set({ retimed_at: ctx.now })
    .where('org_id', '=', template.org_id)
    .where(
      isAnyOf(
        'id',
        imminent.map(({ id }) => id),
      ),
    )
    .execute();
  await announceRoster(ctx, { orgId: template.org_id, actorId: null, change: 'retimed', entries: moved });
}
