export const EVERYONE = ['admin', 'supervisor', 'technician', 'guard', 'occupant'];
export const STAFF = ['admin', 'supervisor', 'technician', 'guard'];
export const MANAGERS = ['admin', 'supervisor'];
export const ADMIN = ['admin'];

/**
 * What one endpoint should allow, written apart from the permission table.
 * A file in `cases/` maps each endpoint's name to one of these, or to several.
 */
export interface Expectation {
  /** The roles that succeed. A role that none of the endpoint's cases names must get 403. */
  roles: string[] | 'public' | 'account';
  /**
   * Makes fresh records at `place` (a site with a person in each role), and gives a call on them that `caller`, one of
   * its people, may make. `shows` is text that the reply holds for them and for no outsider. Every id that the
   * endpoint takes must stand in some case's input: each is then swapped for another site's and another organization's.
   */
  arrange?: (place, caller) => Promise<{ input?: object; shows?: string; file?: Blob }>;
  /** Roles whose records are hidden even from a colleague in that role at the same site. */
  personalTo?: string[];
  /** The record belongs to no site (`true`), or these ids in the input don't. */
  siteless?: true | string[];
  /** The reply holds no organization's data. */
  sameForAll?: true;
  /** Ids that are dropped, not refused, when out of the caller's reach. */
  dropped?: string[];
}
