import {
  DAY_MS,
  msBetween,
  plusMs,
  type CalendarDate,
  type Instant,
  type WallTime,
} from '@keyround/core/values/time';
import { wallClock } from '../../../utils/wallClock';

/**
 * The instant of a date and time that someone typed. Schedules are resolved on the server, but a claim must stand with
 * no signal. As there, a skipped time moves forward and a repeated one is its first occurrence.
 */
export function typedInstant(date: CalendarDate, time: WallTime, timeZone: string): Instant {
  const asIfUtc = `${date}T${time}Z`;
  const wallAt = (at: Instant) => {
    const wall = wallClock(at, timeZone);
    return `${wall.date}T${wall.time}Z`;
  };
  const byOffsetAt = (at: Instant) => plusMs(asIfUtc, msBetween(wallAt(at), at));
  const [before, after] = [byOffsetAt(plusMs(asIfUtc, -DAY_MS)), byOffsetAt(plusMs(asIfUtc, DAY_MS))];
  return [before, after].find((at) => wallAt(at) === asIfUtc) ?? before;
}
