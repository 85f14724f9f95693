import * as input from '@keyround/core/api/inputs';
import { judgeStay } from '@keyround/core/attendance/judgeStay';
import type { Times } from '@keyround/core/attendance/ledger';
import type { Stay } from '@keyround/core/attendance/records';
import type { Shift } from '@keyround/core/attendance/shiftMatch';
import {
  HOUR_MS,
  isBefore,
  msBetween,
  type CalendarDate,
  type Instant,
  type WallTime,
} from '@keyround/core/values/time';
import { z } from 'zod';
import { wallClock } from '../../../utils/wallClock';
import { typedInstant } from './typedInstant';

/** A stay's times as a form holds them, on the wall at its site. With no check-out time, the person is still there. */
export const typedTimes = z.object({
  in_date: input.date,
  in_time: input.wallTime,
  out_date: input.date,
  out_time: input.wallTime.nullable(),
  reason: input.note,
});
type TypedTimes = z.output<typeof typedTimes>;

export function toTyped({ in_at, out_at }: Times & { in_at: Instant }, timeZone: string): TypedTimes {
  const [from, to] = [wallClock(in_at, timeZone), wallClock(out_at ?? in_at, timeZone)];
  return {
    in_date: from.date,
    in_time: from.time,
    out_date: to.date,
    out_time: out_at ? to.time : null,
    reason: '',
  };
}

/** A time left as it was offered keeps its seconds, and its side of a clock change. */
export function fromTyped(typed: TypedTimes, timeZone: string, offered: Times) {
  function instantOf(date: CalendarDate, time: WallTime, exact: Instant | null | undefined) {
    const wall = exact && wallClock(exact, timeZone);
    return wall && wall.date === date && wall.time === time ? exact : typedInstant(date, time, timeZone);
  }
  return {
    in_at: instantOf(typed.in_date, typed.in_time, offered.in_at),
    out_at: typed.out_time ? instantOf(typed.out_date, typed.out_time, offered.out_at) : undefined,
  };
}

/** Only the times that differ from the stay's. */
export const changedTimes = (times: { in_at: Instant; out_at?: Instant }, stay: Times | undefined) => ({
  in_at: times.in_at === stay?.in_at ? undefined : times.in_at,
  out_at: times.out_at === stay?.out_at ? undefined : times.out_at,
});

/** A first guess at a missing check-out: the shift's end once it is well over, or else now while that is plausible. */
export function likelyCheckOut(stay: Stay, shifts: Shift[], now: Instant) {
  const endsAt = judgeStay(stay, shifts).parts.at(-1)?.shift?.ends_at;
  if (endsAt && msBetween(endsAt, now) > HOUR_MS) return endsAt;
  return stay.open && isBefore(now, stay.overdue_at) ? now : null;
}
