import type { Received } from '@keyround/core/api/contract';
import { MAX_AHEAD_MS, stayInTheWay, stayToClose, withCheckOut } from '@keyround/core/attendance/ledger';
import type { AttendanceFlag } from '@keyround/core/attendance/records';
import { Problem } from '@keyround/core/problems/problem';
import type { Site } from '@keyround/core/sites/contract';
import { metresBetween } from '@keyround/core/values/geo';
import { msBetween } from '@keyround/core/values/time';
import type { MemberContext } from '../platform/context';
import { timingFlags } from '../platform/timingFlags';
import { getSiteAsOf } from '../sites/readSites';
import { admittingFence } from './fences';
import { matchRecord } from './matchRecords';
import { saveInLedger } from './saveStays';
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

export async function recordAttendance(ctx: MemberContext, input: Input) {
  const { client_id: id, type, at, lat, lng, accuracy_m, check_in_id } = input;
  const { orgId, id: userId } = ctx.caller;
  const closes = check_in_id ? { id: check_in_id } : 'unended';
  const ledger = await openLedger(ctx, { orgId, userId, at, stay: type === 'out' ? closes : undefined });
  // Someone who was moved off a site in mid-shift can still check out of it.
  const memberAt = (type === 'out' && stayToClose(ledger, input)?.in_at) || at;
  const site = await getSiteAsOf(ctx, input.site_id, memberAt);

  const { fence, lacksSelfie, isInDoubt } = await admittingFence(ctx, site, input);
  if (msBetween(ctx.now, at) > MAX_AHEAD_MS) throw new Problem('clock_ahead');
  const stay = stayAfter(input, userId, site, ledger);
  if (lacksSelfie) throw new Problem('selfie_required');

  const flags: AttendanceFlag[] = timingFlags(ctx, at);
  if (ctx.fromBrowser) flags.push('browser');
  if (isInDoubt) flags.push('site_changed');
  if (site.leftSince) flags.push('left_site');

  const shifts = await saveInLedger(ctx, ledger, { ...stay, flags: [...new Set([...stay.flags, ...flags])] });
  await ctx.db
    .insertInto('attendance')
    .values({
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
      ...matchRecord(input, stay, shifts),
    })
    .execute();
  if (type === 'in' && ctx.upload) await storeSelfie(ctx, { org_id: orgId, id }, ctx.upload);
  return id;
}
