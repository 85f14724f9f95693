import type { Place } from '@keyround/core/requests/posterContract';
import { sql } from 'kysely';
import type { Context, MemberContext } from '../platform/context';
import { notFound } from '../platform/database/conditions';
import { reachesSite } from '../platform/scope';

interface FoundPlace extends Place {
  org_id: string;
  site_id: string;
  asset_id: string | null;
  timezone: string;
  is_public: boolean;
}

/** What a poster's code or an asset's own `qr_value` stands for. A bound barcode or a checkpoint stands for nothing here. */
export async function placeOfCode({ db }: Context, code: string) {
  const { rows } = await sql<FoundPlace>`
    select coded.org_id, coded.site_id, coded.asset_id, coded.kind, coalesce(coded.name, sites.name) as name, sites.timezone,
      exists (select from request_posters where org_id = sites.org_id and site_id = sites.id) as is_public
    from (
      select org_id, site_id, id as asset_id, 'asset' as kind, name from assets where qr_value = lower(${code})
      union all
      select org_id, site_id, null, 'site', null from request_posters where code = lower(${code})
    ) coded
    join sites on sites.org_id = coded.org_id and sites.id = coded.site_id and not sites.archived`.execute(
    db,
  );
  return rows[0];
}

/** A code that is unknown and one whose site has no poster look alike. */
export async function findPublicPlace(ctx: Context, code: string) {
  const place = await placeOfCode(ctx, code);
  if (!place?.is_public) throw notFound();
  return place;
}

export async function getOwnPlace(ctx: MemberContext, { code }: { code: string }) {
  const place = await placeOfCode(ctx, code);
  if (place?.org_id !== ctx.caller.orgId || !reachesSite(ctx.caller, place.site_id)) throw notFound();
  return place;
}
