import { earlierOf, HOUR_MS, isBefore, laterOf, msBetween, plusMs, type Instant } from '../values/time';
import { restsOnClaim, type StayFacts } from './ledger';
import type { StayProblem } from './records';
import { checkInStatus, checkOutStatus, isPastGrace, matchShift, type Shift } from './shiftMatch';

export const LONGEST_USUAL_STAY_MS = 16 * HOUR_MS;
/** Shifts explain a longer stay if no more of it than this falls outside them. */
const MOST_UNEXPLAINED_MS = 2 * HOUR_MS;
/** After a longer break, someone who is still checked in has more likely gone home than waited. */
const LONGEST_WAIT_MS = 4 * HOUR_MS;

const lengthOf = (stay: StayFacts) => msBetween(stay.in_at, stay.out_at ?? stay.in_at);

/** The matched shift, and those that begin while the person is still there. */
function coveredShifts<S extends Shift>(stay: StayFacts, shifts: S[], matched: S | undefined) {
  const covered = matched ? [matched] : [];
  const isCredible = stay.out_at !== null && (stay.approved || lengthOf(stay) <= LONGEST_USUAL_STAY_MS);
  let reach = matched?.ends_at ?? stay.in_at;
  for (const shift of shifts) {
    if (shift === matched || isBefore(shift.starts_at, matched?.starts_at ?? stay.in_at)) continue;
    if (!isBefore(stay.in_at, shift.ends_at)) continue;
    const lastsIntoIt = stay.out_at ? isPastGrace(shift, stay.out_at) : stay.open;
    if (!lastsIntoIt || (!isCredible && msBetween(reach, shift.starts_at) > LONGEST_WAIT_MS)) break;
    covered.push(shift);
    reach = laterOf(reach, shift.ends_at);
  }
  return { covered, reach };
}

/** How much of a span is rostered. Time in two shifts at once counts once. */
function rosteredMs(from: Instant, to: Instant, shifts: Shift[]) {
  let [total, countedUntil] = [0, from];
  for (const shift of shifts) {
    const end = earlierOf(shift.ends_at, to);
    total += Math.max(0, msBetween(laterOf(shift.starts_at, countedUntil), end));
    countedUntil = laterOf(countedUntil, end);
  }
  return total;
}

function problemOf(stay: StayFacts, shifts: Shift[]): StayProblem | null {
  if (stay.cancelled) return null;
  if (restsOnClaim(stay)) return 'claimed';
  if (stay.out_at === null) return stay.open ? null : 'no_check_out';
  if (stay.overlapping) return 'overlap';
  const unexplainedMs = lengthOf(stay) - rosteredMs(stay.in_at, stay.out_at, shifts);
  const isTooLong = lengthOf(stay) > LONGEST_USUAL_STAY_MS && unexplainedMs > MOST_UNEXPLAINED_MS;
  return isTooLong && !stay.approved ? 'too_long' : null;
}

/** The stay cut at the start of each further shift that it covers. */
function partsOf<S extends Shift>(stay: StayFacts, covered: S[], shifts: S[], isSettled: boolean) {
  const startOf = (shift: S | undefined) => shift && laterOf(shift.starts_at, stay.in_at);
  return (covered.length > 0 ? covered : [undefined]).map((shift, position) => {
    const from = (position > 0 && startOf(shift)) || stay.in_at;
    const to = stay.out_at ? (startOf(covered[position + 1]) ?? stay.out_at) : from;
    const [totalMs, insideMs] = [msBetween(from, to), rosteredMs(from, to, shifts)];
    return {
      shift,
      // A further shift is attended only as surely as the stay is known to have lasted.
      arrived_at: (position > 0 ? restsOnClaim(stay) : stay.in_source === 'claim') ? null : from,
      left_at: stay.out_source === 'claim' ? null : stay.out_at,
      inside_ms: isSettled ? insideMs : 0,
      outside_ms: isSettled ? totalMs - insideMs : 0,
      unsettled_ms: isSettled ? 0 : totalMs,
    };
  });
}

/** Holds a stay against its person's shifts: its statuses, what is wrong with it, and whose hours it holds. */
export function judgeStay<S extends Shift>(stay: StayFacts, ownShifts: readonly S[]) {
  const shifts = ownShifts
    .filter((shift) => shift.site_id === stay.site_id)
    .sort((a, b) => msBetween(b.starts_at, a.starts_at) || msBetween(b.ends_at, a.ends_at));
  const matched = matchShift(shifts, stay.in_at);
  const { covered, reach } = coveredShifts(stay, shifts, matched);
  const lastToEnd = matched && covered.find((shift) => shift.ends_at === reach);
  const problem = problemOf(stay, shifts);
  return {
    matched,
    verdict: {
      roster_entry_id: stay.cancelled ? null : (covered[0]?.id ?? null),
      in_status: checkInStatus(matched, stay.in_at),
      out_status: stay.out_at ? checkOutStatus(lastToEnd, stay.out_at) : null,
      problem,
      overdue_at: laterOf(plusMs(stay.in_at, LONGEST_USUAL_STAY_MS), plusMs(reach, MOST_UNEXPLAINED_MS)),
    },
    parts: stay.cancelled ? [] : partsOf(stay, covered, shifts, problem === null),
  };
}
