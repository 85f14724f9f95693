import type { Context } from '@keyround/server/platform/context';
import { sql } from 'kysely';

const labelsInUse = sql`
  select owner.name, owner.kind, sites.name as site, label.method, label.value, owner.lat, owner.lng
  from (
    select 'asset' as kind, org_id, site_id, name, qr_value, nfc_uid, null::float8 as lat, null::float8 as lng from assets
    union all
    select 'checkpoint', org_id, site_id, name, qr_value, nfc_uid, lat, lng from checkpoints where not archived
  ) as owner
  join sites on sites.org_id = owner.org_id and sites.id = owner.site_id
  cross join lateral (values ('qr', qr_value), ('nfc', nfc_uid)) as label (method, value)
  where label.value is not null
  order by sites.created_at, sites.name, owner.name, label.method desc`;

/** Where the development panel can move the device to, and the labels that it can scan. */
export async function places({ db }: Context) {
  return {
    places: await db
      .selectFrom('sites')
      .select(['name', 'lat', 'lng'])
      .where('archived', '=', false)
      .orderBy('created_at')
      .orderBy('name')
      .execute(),
    labels: (await labelsInUse.execute(db)).rows,
  };
}
