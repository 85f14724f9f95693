import { Problem } from '../problems/problem';
import { isBefore, msBetween, type Instant } from '../values/time';
import { MAX_AHEAD_MS, withTimes, type StayFacts, type Times } from './ledger';

/** Throws unless these times could be true of the stay, or of a new one. Returns when it would begin. */
export function checkTimes(times: Times, stay: Times | undefined, now: Instant) {
  const given = [times.in_at, times.out_at].filter((at) => at != null);
  const [inAt, outAt] = [times.in_at ?? stay?.in_at, times.out_at ?? stay?.out_at];
  if (given.length === 0 || !inAt) throw new Problem('time_missing');
  if (given.some((at) => msBetween(now, at) > MAX_AHEAD_MS)) throw new Problem('time_in_future');
  if (outAt && isBefore(outAt, inAt)) throw new Problem('out_before_in');
  return inAt;
}

/** The same, for a person's own claim. */
export function checkClaim(claim: Times, stay: StayFacts | undefined, now: Instant) {
  if (stay?.cancelled) throw new Problem('stay_cancelled');
  if ((claim.in_at && stay?.in_claimed) || (claim.out_at && stay?.out_claimed))
    throw new Problem('claim_waiting');
  return checkTimes(claim, stay, now);
}

const marked = <S extends StayFacts>(stay: S, claim: Times, isWaiting: boolean): S => ({
  ...stay,
  ...(claim.in_at && { in_claimed: isWaiting }),
  ...(claim.out_at && { out_claimed: isWaiting }),
});

/** A claim stands in for a missing time. A time that is known stays in force until the claim is approved. */
export const withClaim = <S extends StayFacts>(stay: S, claim: Times) =>
  withTimes(marked(stay, claim, true), claim, 'claim');

export const withClaimApproved = <S extends StayFacts>(stay: S, claim: Times, approved: Times) =>
  withTimes(marked(stay, claim, false), approved, 'manager');

/** The stay does not reopen when its check-out is rejected, since the person has said that they left. */
export const withClaimRejected = <S extends StayFacts>(stay: S, claim: Times): S => ({
  ...marked(stay, claim, false),
  ...(claim.out_at && stay.out_source === 'claim' && { out_at: null, out_source: null }),
  ...(claim.in_at && stay.in_source === 'claim' && { cancelled: true, open: false }),
});
