import { Problem } from '@keyround/core/problems/problem';
import type { ShiftTemplate } from '@keyround/core/roster/records';
import { isBefore, laterOf, plusDays, type CalendarDate, type WallTime } from '@keyround/core/values/time';
import { instantAt, startOfDay } from '../platform/wallClock';

export type ZonedTemplate = ShiftTemplate & { timezone: string };

/** What a roster entry keeps of its template on one date. */
export function shiftOn(template: ZonedTemplate, date: CalendarDate, agreedStart?: WallTime) {
  const { start_time, end_time, timezone } = template;
  const nextDay = plusDays(date, 1);
  const startsAt = instantAt(
    agreedStart && agreedStart < start_time ? nextDay : date,
    agreedStart ?? start_time,
    timezone,
  );
  const endsAt = instantAt(end_time > start_time ? date : nextDay, end_time, timezone);
  if (agreedStart && !isBefore(startsAt, endsAt)) throw new Problem('start_outside_shift');
  return {
    template_id: template.id,
    site_id: template.site_id,
    name: template.name,
    grace_min: template.grace_min,
    date,
    agreed_start: agreedStart !== undefined,
    starts_at: startsAt,
    // A start that the clocks skip can move past the end of a very short shift.
    ends_at: laterOf(startsAt, endsAt),
    today_from: startOfDay(date, timezone),
    today_until: laterOf(startOfDay(nextDay, timezone), endsAt),
  };
}

export type PlannedEntry = ReturnType<typeof shiftOn> & { id: string; user_id: string };
