import { withClaim } from '@keyround/core/attendance/claims';
import { judgeStay } from '@keyround/core/attendance/judgeStay';
import {
  beginStay,
  stayInTheWay,
  stayToClose,
  withCheckOut,
  withStay,
  type StayFacts,
} from '@keyround/core/attendance/ledger';
import type { MyAttendance } from '@keyround/core/attendance/records';
import type { Me } from '@keyround/core/users/contract';
import type { LookUpKept, Stamped } from '../outbox/queuedWrite';
import { wallClock } from '../utils/wallClock';
import { keptSite } from './sitesOffline';

const zoneOf = (siteId: string, kept: LookUpKept) => keptSite(kept, siteId)?.timezone ?? 'UTC';

function withJudged(data: MyAttendance, facts: StayFacts, kept: LookUpKept): MyAttendance {
  const { verdict, parts } = judgeStay(facts, data.shifts);
  const date = parts[0]?.shift?.date ?? wallClock(facts.in_at, zoneOf(facts.site_id, kept)).date;
  const arrivals = new Map(parts.map((part) => [part.shift, part.arrived_at]));
  return {
    ...data,
    stays: withStay(data.stays, { ...facts, ...verdict, date }),
    shifts: data.shifts.map((shift) => ({
      ...shift,
      arrived_at: shift.arrived_at ?? arrivals.get(shift) ?? null,
    })),
  };
}

export function withRecordWaiting(
  data: MyAttendance,
  record: Stamped<'recordAttendance'>,
  me: Me,
  kept: LookUpKept,
) {
  const { client_id: id, site_id, at } = record;
  if (data.stays.some((stay) => stay.id === id || stay.check_out_id === id)) return data;
  if (record.type === 'out') {
    const stay = stayToClose(data.stays, record);
    return stay ? withJudged(data, withCheckOut(stay, record), kept) : data;
  }
  if (stayInTheWay(data.stays, at)) return data;
  return withJudged(
    data,
    beginStay(data.stays, { id, user_id: me.id, site_id, in_at: at, in_source: 'device' }),
    kept,
  );
}

export function withClaimWaiting(data: MyAttendance, claim: Stamped<'claimTime'>, me: Me, kept: LookUpKept) {
  const { client_id: id, stay_id, site_id, in_at } = claim;
  const known = data.stays.find((stay) => stay.id === (stay_id ?? id));
  if (stay_id) return known ? withJudged(data, withClaim(known, claim), kept) : data;
  if (known || !in_at) return data;
  const begun = beginStay(data.stays, { id, user_id: me.id, site_id, in_at, in_source: 'claim' });
  return withJudged(data, withClaim(begun, claim), kept);
}
