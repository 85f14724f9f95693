import type { Context } from '@keyround/server/platform/context';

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
    labels: [],
  };
}
