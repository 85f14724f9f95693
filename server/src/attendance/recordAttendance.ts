import type { Received } from '@keyround/core/api/contract';
import { MAX_AHEAD_MS, stayInTheWay, stayToClose, withCheckOut } from '@keyround/core/attendance/ledger';
import type { AttendanceFlag } from '@keyround/core/attendance/records';
import { matchShift, type Shift } from '@keyround/core/attendance/shiftMatch';
import { Problem } from '@keyround/core/problems/problem';
import type { Site } from '@keyround/core/sites/contract';
import { metresBetween } from '@keyround/core/values/geo';
import { isBefore, msBetween, type Instant } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { insertRows } from '../platform/database/manyRows';
import { together } from '../platform/database/together';
import { atTheEarliest } from '../platform/deviceClock';
import { JustStored } from '../platform/http/handler';
import { timingFlags } from '../platform/timingFlags';
import { checkBelongedAt, getPresentOrPastSite } from '../sites/readSites';
import { admittingFence, fencesReplacedSince } from './fences';
import { matchRecord } from './matchRecords';
import { judgeInLedger, shiftsUpTo, storeJudged } from './saveStays';
import { storeSelfie } from './selfies';
import { newStay, openLedger, type StoredStay } from './storedStays';

type Input = Received<'recordAttendance'>;

function stayAfter(input: Input, userId: string, site: Site, ledger: StoredStay[]) {
  if (input.type === 'out') {
    const stay = stayToClose(ledger, input);
    if (!stay) throw new Problem('not_checked_in');
    return withCheckOut(stay, input);
  }
  if (stayInTheWay(ledger, input.at)) throw new Problem('already_checked_in');
  return newStay(ledger, site, {
    id: input.client_id,
    user_id: userId,
    in_at: input.at,
    in_source: 'device',
  });
}

/** Whether the shift that a record matches, or with none any that it might have, was moved after it was made. */
function wasRetimedSince(shifts: (Shift & { retimed_at: Instant | null })[] = [], site: Site, at: Instant) {
  const here = shifts.filter(({ site_id }) => site_id === site.id);
  const matched = matchShift(here, at);
  return (matched ? [matched] : here).some(({ retimed_at }) => retimed_at && isBefore(at, retimed_at));
}

export async function recordAttendance(ctx: MemberContext, input: Input) {
  const { client_id: id, type, at, lat, lng, accuracy_m, check_in_id } = input;
  const { orgId, id: userId } = ctx.caller;
  const closes = check_in_id ? { id: check_in_id } : 'unended';
  const [ledger, site, pastFences, shifts] = await together([
    openLedger(ctx, { orgId, userId, at, stay: type === 'out' ? closes : undefined }),
    getPresentOrPastSite(ctx, input.site_id),
    fencesReplacedSince(ctx, input),
    shiftsUpTo(ctx, userId, at),
  ]);
  const earliest = atTheEarliest(ctx, at);
  // Someone who was moved off a site in mid-shift can still check out of it.
  checkBelongedAt(site, (type === 'out' && stayToClose(ledger, input)?.in_at) || earliest);

  const { fence, lacksSelfie, isInDoubt } = admittingFence(ctx, [...pastFences, site], input);
  if (msBetween(ctx.now, at) > MAX_AHEAD_MS) throw new Problem('clock_ahead');
  const stay = stayAfter(input, userId, site, ledger);
  if (lacksSelfie) throw new Problem('selfie_required');

  const flags: AttendanceFlag[] = timingFlags(ctx, at);
  if (ctx.fromBrowser) flags.push('browser');
  if (isInDoubt) flags.push('site_changed');
  if (wasRetimedSince(shifts.shiftsOf.get(userId), site, earliest)) flags.push('shift_changed');
  if (site.left_at) flags.push('left_site');

  stay.flags = [...new Set([...stay.flags, ...flags])];
  const judged = await judgeInLedger(ctx, ledger, stay, shifts);
  const record = {
    org_id: orgId,
    id,
    stay_id: stay.id,
    user_id: userId,
    site_id: site.id,
    type,
    at,
    received_at: ctx.now,
    lat,
    lng,
    accuracy_m,
    distance_m: metresBetween(input, fence),
    fence_lat: fence.lat,
    fence_lng: fence.lng,
    fence_radius_m: fence.radius_m,
    flags,
    ...matchRecord(input, stay, judged[0]?.shifts ?? []),
  };
  await together([storeJudged(ctx, orgId, judged), insertRows(ctx, 'attendance', [record])]);
  if (type === 'out' || !ctx.upload)
    return new JustStored({ client_id: id, selfie_path: null, photos: [], ...record });
  await storeSelfie(ctx, { org_id: orgId, id }, ctx.upload);
  return id;
}
