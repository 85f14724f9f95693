import { isManager } from '@keyround/core/access/roles';
import type { Received } from '@keyround/core/api/contract';
import type { MemberContext } from '../platform/context';
import { holdsText, matching, notFound } from '../platform/database/conditions';
import { inSiteOrder, readPage } from '../platform/database/paging';
import { atOwnSites } from '../platform/scope';

/** Only managers get the codes: with them, a round could be scanned from a chair. */
export const visibleCheckpoints = ({ db, caller }: MemberContext) =>
  db
    .selectFrom('checkpoints')
    .select(['id', 'site_id', 'name', 'lat', 'lng', 'instruction', 'archived'])
    .$if(isManager(caller.role), (query) => query.select(['qr_value', 'barcode', 'nfc_uid']))
    .where(atOwnSites(caller, 'checkpoints'));

export const getCheckpoint = (ctx: MemberContext, { id }: { id: string }) =>
  visibleCheckpoints(ctx).where('id', '=', id).executeTakeFirstOrThrow(notFound);

const sortKeys = { name: [], site: [inSiteOrder('checkpoints')] };

export function listCheckpoints(ctx: MemberContext, input: Received<'listCheckpoints'>) {
  const { site_id, archived, q } = input;
  let checkpoints = visibleCheckpoints(ctx).where(matching({ site_id, archived }));
  if (q) checkpoints = checkpoints.where(holdsText('sort_name', q));
  return readPage(checkpoints, input, {
    by: [...sortKeys[input.sort], 'sort_name', 'id'],
    direction: input.direction,
  });
}
