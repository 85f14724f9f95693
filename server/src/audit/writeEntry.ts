import type { Change } from '@keyround/core/audit/contract';
import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import type { Events } from '../platform/events';
import { changesBetween } from './changes';

const CONTACT_FIELDS = ['email', 'phone'];

const withoutValues = ({ field }: Change): Change => ({ field, before: null, after: null, erased: true });

function actionOf({ before, after }: Events['record.audited']) {
  if (!before) return 'created';
  return after ? 'changed' : 'removed';
}

export async function writeEntry({ db, now }: Context, event: Events['record.audited']) {
  const { type, before, after } = event;
  const changes = changesBetween(before, after);
  if (before && after && changes.length === 0) return;
  const contactDetails = changes.filter(({ field }) => type === 'user' && CONTACT_FIELDS.includes(field));
  const id = randomUUID();
  await db
    .insertInto('audit_entries')
    .values({
      org_id: event.orgId,
      id,
      at: now,
      actor_id: event.actorId,
      action: actionOf(event),
      record_type: type,
      record_id: event.id,
      site_id: (after ?? before)?.site_id as string | undefined,
      label: event.label,
      changes: JSON.stringify(
        changes.map((each) => (contactDetails.includes(each) ? withoutValues(each) : each)),
      ),
    })
    .execute();
  if (contactDetails.length === 0) return;
  await db
    .insertInto('audit_contact_details')
    .values({ org_id: event.orgId, entry_id: id, user_id: event.id, changes: JSON.stringify(contactDetails) })
    .execute();
}

export const eraseContactDetails = ({ db }: Context, { userId }: Events['user.deleted']) =>
  db.deleteFrom('audit_contact_details').where('user_id', '=', userId).execute();
