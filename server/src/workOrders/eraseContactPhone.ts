import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Events } from '../platform/events';

/** An order keeps its own copy of whom to ask, so a deleted account's number has to be taken out of it too. */
export async function eraseContactPhone({ db }: Context, { orgId, userId }: Events['user.deleted']) {
  await sql`
    with theirs as (
      select id::text from service_requests where org_id = ${orgId} and requester_id = ${userId}
      union all
      select id::text from incidents where org_id = ${orgId} and reporter_id = ${userId}
    )
    update work_orders set origins = (
      select jsonb_agg(case when origin->>'id' in (table theirs) then origin || '{"contact_phone": ""}' else origin end)
      from jsonb_array_elements(origins) origin
    )
    where org_id = ${orgId} and origins <> '[]'
      and exists (select from jsonb_array_elements(origins) origin where origin->>'id' in (table theirs))`.execute(
    db,
  );
}
