import { Problem } from '@keyround/core/problems/problem';
import { isBefore, MINUTE_MS, msBetween, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import type { Account, Context } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';
import { idList, isAnyOf } from '../platform/database/conditions';
import { gathered } from '../platform/database/gathered';
import { secretHash } from '../platform/secrets';
import { siteIdsOfUser } from '../sites/memberships';

const LAST_SEEN_STEP_MS = 5 * MINUTE_MS;

type Sighting = { id: string; now: Instant };

/** A row that is being edited is passed over, so that no request waits for this. */
const markSeen = compiledOnce((db, { ids, now }: Blanks<{ ids: string[]; now: Instant }>) => {
  const unlessBusy = db
    .selectFrom('users')
    .select('id')
    .where(isAnyOf('id', idList(ids)))
    .forNoKeyUpdate()
    .skipLocked();
  return db
    .updateTable('users')
    .set({ last_seen_at: now })
    .where(isAnyOf('id', sql`array${unlessBusy}`));
});
const noteSeen = gathered((db, seen: [Sighting, ...Sighting[]]) =>
  markSeen({ db }, { ids: seen.map(({ id }) => id), now: seen[0].now }),
);

const readHolders = compiledOnce((db, { hashes }: Blanks<{ hashes: Buffer[] }>) =>
  db
    .selectFrom('session_tokens as token')
    .innerJoin('users', 'users.id', 'token.user_id')
    .select([
      'users.id',
      'token.session_id as sessionId',
      'email',
      'name',
      'org_id as orgId',
      'role',
      'last_seen_at',
      'access_hash',
      'access_expires_at',
      siteIdsOfUser.as('siteIds'),
    ])
    // The subquery hides the number of hashes, or PostgreSQL would plan again for every short list.
    .where(sql<boolean>`access_hash = any((select ${hashes}::bytea[])::bytea[])`)
    .where('users.active', 'is', true),
);
const holdersOf = gathered((db, hashes: Buffer[]) => readHolders({ db }, { hashes }));

/** Read on every request, so that a sign-out, deactivation or change of role or sites counts at once. */
export async function identify(ctx: Context, accessToken: string): Promise<Account> {
  const { db, settings, now } = ctx;
  const hash = secretHash(settings, accessToken);
  const holder = (await holdersOf(db, hash)).find(({ access_hash }) => access_hash.equals(hash));
  if (!holder || !isBefore(now, holder.access_expires_at)) throw new Problem('unauthenticated');
  const { access_hash, access_expires_at, ...account } = holder;
  if (!account.last_seen_at || msBetween(account.last_seen_at, now) >= LAST_SEEN_STEP_MS)
    await noteSeen(db, { id: account.id, now });
  return account;
}
