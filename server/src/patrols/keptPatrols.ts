import { MISSED_AFTER_MS } from '@keyround/core/patrols/slots';
import { labelHash, labelHashes, type ScanMethod } from '@keyround/core/tags/labelValue';
import { plusMs, type Instant } from '@keyround/core/values/time';
import { sql } from 'kysely';
import { stopsOfRoute, visibleRoutes } from '../patrolRoutes/readRoutes';
import type { MemberContext } from '../platform/context';
import { instantAsText } from '../platform/database/lookUp';
import { remembered } from '../platform/remembered';
import { atOwnSites } from '../platform/scope';
import { latestOwnRuns } from './readRuns';

const KEPT_RUNS = 5;

const knownHash = remembered((method: ScanMethod, value: string) => labelHash({ method, value }));

/** The scheduled times of the enclosing query's route that nobody has started. */
const freeSlots = (now: Instant) => sql<Instant[]>`array(
  select ${instantAsText('scheduled_at')} from patrol_runs
  where (org_id, route_id) = (routes.org_id, routes.id)
    and scheduled_at > ${plusMs(now, -MISSED_AFTER_MS)} and started_at is null
  order by scheduled_at
)`;

export async function getMyPatrols(ctx: MemberContext) {
  const [routes, checkpoints, runs] = await Promise.all([
    visibleRoutes(ctx)
      .select([stopsOfRoute, freeSlots(ctx.now).as('free_slots')])
      .where('archived_at', 'is', null)
      .where(
        sql<boolean>`(select not archived from sites where (org_id, id) = (routes.org_id, routes.site_id))`,
      )
      .orderBy('sort_name')
      .orderBy('routes.id')
      .execute(),
    // Archived ones too: a run under way may still hold one.
    ctx.db
      .selectFrom('checkpoints')
      .select(['id', 'name', 'qr_value', 'barcode', 'nfc_uid'])
      .where(atOwnSites(ctx.caller, 'checkpoints'))
      // The same data in another order would have another ETag.
      .orderBy('id')
      .execute(),
    latestOwnRuns(ctx, KEPT_RUNS),
  ]);
  const labels = checkpoints.flatMap(({ id, name, ...codes }) =>
    labelHashes(codes, ({ method, value }) => knownHash(method, value)).map((hash) => ({
      hash,
      checkpoint_id: id,
      name,
    })),
  );
  return { routes, labels, runs };
}
