import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import { derivedKey, randomToken, secretHash } from '../platform/secrets';

const tokenFrom = ({ settings }: Context, seed: string) =>
  derivedKey(settings, `request link ${seed}`).toString('base64url', 0, 24);

/**
 * The link for a form, made the first time that it is sent. The request gets an id of its own: managers see that,
 * and the form's `client_id` is all that it takes to be told the token again.
 */
export async function linkForForm(ctx: Context, org_id: string, client_id: string = randomUUID()) {
  const seed = randomToken();
  const link = await ctx.db
    .insertInto('request_links')
    .values({
      org_id,
      client_id,
      seed,
      request_id: randomUUID(),
      token_hash: secretHash(ctx.settings, tokenFrom(ctx, seed)),
    })
    .onConflict((conflict) => conflict.columns(['org_id', 'client_id']).doUpdateSet({ client_id }))
    .returning(['seed', 'request_id'])
    .executeTakeFirstOrThrow();
  return { token: tokenFrom(ctx, link.seed), requestId: link.request_id, isNew: link.seed === seed };
}

export const requestOfLink = ({ db, settings }: Context, token: string) =>
  db
    .selectFrom('service_requests as request')
    .where(({ eb, refTuple, selectFrom }) =>
      eb(
        refTuple('request.org_id', 'request.id'),
        '=',
        selectFrom('request_links as link')
          .select(['link.org_id', 'link.request_id'])
          .where('token_hash', '=', secretHash(settings, token))
          .$asTuple('org_id', 'request_id'),
      ),
    );
