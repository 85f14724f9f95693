import type { ShiftGap } from '@keyround/core/cover/contract';
import type { Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { isTodaysShift, shiftState } from '../attendance/conditions';

// Conditions on `roster_entries`.

/** Its person is absent or on leave. A check-in that is only claimed also says that the post is held. */
export const lacksItsPerson = (now: Instant) => sql<boolean>`(
  ${shiftState(now)} in ('absent', 'on_leave') and (
    select true from stay_parts where stay_parts.roster_entry_id = roster_entries.id and stay_parts.org_id = roster_entries.org_id limit 1
  ) is null
)`;

const isComingLeave = (now: Instant) => sql`(roster_entries.on_leave and roster_entries.ends_at > ${now})`;

/** Today's no-shows count from the end of the grace time. A gap that managers were told of outlasts its shift. */
export const awaitsCover = (now: Instant) => sql<boolean>`(
  roster_entries.cover_settled_at is null
  and (roster_entries.cover_asked or ${isComingLeave(now)} or (${isTodaysShift(now)} and not roster_entries.on_leave))
  and ${lacksItsPerson(now)}
)`;

/** A gap that can still be filled, and of which nobody has been told. */
export const isUntoldGap = (now: Instant) => sql<boolean>`(
  (${isComingLeave(now)} or ${isTodaysShift(now)}) and roster_entries.ends_at > ${now}
  and not roster_entries.cover_asked and roster_entries.cover_settled_at is null and ${lacksItsPerson(now)}
)`;

export const gapStatus = (now: Instant) => sql<ShiftGap['status']>`case
  when not ${lacksItsPerson(now)} then 'withdrawn'
  when roster_entries.cover_entry_id is not null then 'filled'
  when roster_entries.cover_settled_at is not null then 'dismissed'
  else 'open'
end`;
