import { judgeStay } from '@keyround/core/attendance/judgeStay';
import type { MyAttendance } from '@keyround/core/attendance/records';
import { matchShift } from '@keyround/core/attendance/shiftMatch';
import { isBefore, type Instant } from '@keyround/core/values/time';

/** Where a person stands with their shifts at this moment. */
export function dutyAt({ stays, shifts }: MyAttendance, now: Instant) {
  const expected = shifts.filter((shift) => !shift.on_leave);
  const due = matchShift(expected, now);
  const stay = stays.find(({ open }) => open);
  if (stay) {
    const covered = judgeStay(stay, shifts).parts.flatMap((part) => part.shift ?? []);
    const running = covered.find((shift) => isBefore(now, shift.ends_at));
    const isBackForAnother = !running && due?.site_id === stay.site_id;
    return {
      kind: isBefore(stay.overdue_at, now) || isBackForAnother ? 'forgotten' : 'in',
      stay,
      shift: running ?? covered.at(-1),
    } as const;
  }
  const last = stays.filter((each) => !each.cancelled && each.out_at).at(-1);
  const hasWorkedIt = due && last && judgeStay(last, shifts).parts.some((part) => part.shift === due);
  if (hasWorkedIt) return { kind: 'out', stay: last, shift: due } as const;
  return {
    kind: due ? 'due' : 'off',
    shift: due ?? expected.find((shift) => isBefore(now, shift.starts_at)),
  } as const;
}
