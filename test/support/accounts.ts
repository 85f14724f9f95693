import { Actor } from '@keyround/dev/server/actor';
import { startSession } from '@keyround/server/auth/sessions';
import { transact } from '@keyround/server/platform/database/transact';
import { joinSites } from '@keyround/server/sites/memberships';
import { randomUUID } from 'node:crypto';

/** Someone who has just followed a mailed link. The tests of sign-in and invites send the mail; the rest would only wait for it. */
export function signedInAccount(stage, fields, sites = []) {
  const id = randomUUID();
  return transact(stage.newContext(), async (ctx) => {
    await ctx.db
      .insertInto('users')
      .values({
        id,
        phone: '+1 212 555 0100',
        language: 'en',
        created_at: ctx.now,
        last_seen_at: ctx.now,
        ...fields,
      })
      .execute();
    await joinSites(
      ctx,
      { id, orgId: fields.org_id },
      sites.map((site) => site.id),
    );
    const tokens = await startSession(ctx, id, { byMail: true });
    return Object.assign(new Actor(stage.url, tokens), { id, email: fields.email });
  });
}
