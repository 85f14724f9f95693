import { HOUR_MS, isBefore, MINUTE_MS, msBetween, SECOND_MS, type Instant } from '../values/time';
import { timeSources, type Stay, type TimeSource } from './records';

/** How far ahead of the server a device's clock may be. The database's `present_from` allows as much. */
export const MAX_AHEAD_MS = 10 * MINUTE_MS;
/** How far back a device keeps its person's shifts and stays. */
export const KEPT_DAYS_BACK = 14;
/** A check-in this near one that has no check-out is a second try at it, and not a stay of its own. */
export const SAME_ARRIVAL_MS = 2 * HOUR_MS;

/** What is known of a stay before it is held against the roster. */
export type StayFacts = Omit<
  Stay,
  'date' | 'roster_entry_id' | 'in_status' | 'out_status' | 'problem' | 'overdue_at'
>;

/** One person's stays, earliest first. */
type Ledger<S extends StayFacts = StayFacts> = readonly S[];

export interface Times {
  in_at?: Instant | null;
  out_at?: Instant | null;
}

const standing = <S extends StayFacts>(ledger: Ledger<S>) => ledger.filter((stay) => !stay.cancelled);
const secondOf = (at: Instant) => Math.floor(Date.parse(at) / SECOND_MS);
const lastSecondOf = (stay: StayFacts) => (stay.open ? Infinity : secondOf(stay.out_at ?? stay.in_at));

export const restsOnClaim = (stay: StayFacts) => stay.in_source === 'claim' || stay.out_source === 'claim';

export const staysOverlap = (a: StayFacts, b: StayFacts) =>
  a.id !== b.id && secondOf(a.in_at) < lastSecondOf(b) && secondOf(b.in_at) < lastSecondOf(a);

/** Whether a stay begun at `at` would be the person's open one. */
const wouldBeOpen = (ledger: Ledger, at: Instant) =>
  !standing(ledger).some((stay) => stay.open || secondOf(at) < secondOf(stay.in_at));

/** The stay that makes a check-in at `at` a second one. Someone known to have left can always come back. */
export const stayInTheWay = <S extends StayFacts>(ledger: Ledger<S>, at: Instant) =>
  standing(ledger).find(
    (stay) =>
      (secondOf(stay.in_at) <= secondOf(at) && secondOf(at) < lastSecondOf(stay)) ||
      (stay.out_at === null &&
        Math.abs(msBetween(stay.in_at, at)) < SAME_ARRIVAL_MS &&
        !wouldBeOpen(ledger, at)),
  );

/** The stay that a check-out closes: the one that it names, or else the last one begun by then. */
export function stayToClose<S extends StayFacts>(
  ledger: Ledger<S>,
  checkOut: { site_id: string; at: Instant; check_in_id?: string | null },
) {
  const hadBegun = (stay: S) => !isBefore(checkOut.at, stay.in_at);
  const stay = checkOut.check_in_id
    ? ledger.find(({ id }) => id === checkOut.check_in_id)
    : standing(ledger).filter(hadBegun).at(-1);
  if (!stay || stay.site_id !== checkOut.site_id || !hadBegun(stay) || stay.check_out_id) return undefined;
  // A correction may have ended the stay while its check-out waited on a phone. Only a named one is surely that.
  return checkOut.check_in_id || stay.out_at === null ? stay : undefined;
}

/** A new stay. One that arrives after a later stay, or beside an open one, waits for its check-out without being open. */
export const beginStay = (
  ledger: Ledger,
  start: Pick<StayFacts, 'id' | 'user_id' | 'site_id' | 'in_at' | 'in_source'>,
): StayFacts => ({
  ...start,
  out_at: null,
  out_source: null,
  check_out_id: null,
  in_claimed: false,
  out_claimed: false,
  open: wouldBeOpen(ledger, start.in_at),
  cancelled: false,
  approved: false,
  overlapping: false,
  flags: [],
});

/** The stay with these times, wherever their source ranks at least as high as that of the time it has. */
export function withTimes<S extends StayFacts>(stay: S, { in_at, out_at }: Times, source: TimeSource): S {
  const outranks = (held: TimeSource | null) =>
    held === null || timeSources.indexOf(source) >= timeSources.indexOf(held);
  const next = {
    ...stay,
    ...(in_at && outranks(stay.in_source) && { in_at, in_source: source }),
    ...(out_at && outranks(stay.out_source) && { out_at, out_source: source, open: false }),
  };
  if (source !== 'manager') return next;
  return { ...next, approved: next.out_at !== null && !restsOnClaim(next) };
}

export const withCheckOut = <S extends StayFacts>(
  stay: S,
  checkOut: { client_id: string; at: Instant },
): S => ({
  ...withTimes(stay, { out_at: checkOut.at }, 'device'),
  check_out_id: checkOut.client_id,
});

/** Marks each stay that runs into a later one, so that no hour is paid twice. */
export function markOverlaps<S extends StayFacts>(ledger: Ledger<S>): S[] {
  const isPayable = (stay: S) => !stay.cancelled && stay.out_at !== null && !restsOnClaim(stay);
  return ledger.map((stay, index) => {
    const overlapping =
      isPayable(stay) &&
      ledger.some((later, place) => place > index && isPayable(later) && staysOverlap(stay, later));
    return overlapping === stay.overlapping ? stay : { ...stay, overlapping };
  });
}

/** The ledger with this stay added or replaced. */
export function withStay<S extends StayFacts>(ledger: Ledger<S>, stay: S): S[] {
  const isKnown = ledger.some(({ id }) => id === stay.id);
  const all = isKnown ? ledger.map((each) => (each.id === stay.id ? stay : each)) : [...ledger, stay];
  return all.sort((a, b) => msBetween(b.in_at, a.in_at));
}
