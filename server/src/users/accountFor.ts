import { randomUUID } from 'node:crypto';
import type { RequestContext } from '../platform/context';

/** The account of an address that has just proved itself, made if it is new, and locked for the transaction. */
export const accountFor = ({ db, now, language }: RequestContext, email: string) =>
  db
    .insertInto('users')
    .values({ id: randomUUID(), email, language, created_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'org_id', 'active'])
    .executeTakeFirstOrThrow();
