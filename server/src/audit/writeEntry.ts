import type { Change } from '@keyround/core/audit/contract';
import { randomUUID } from 'node:crypto';
import type { Context } from '../platform/context';
import { insertRows } from '../platform/database/manyRows';
import type { Json } from '../platform/database/schema.generated';
import type { Events } from '../platform/events';
import { changesBetween } from './changes';

const CONTACT_FIELDS = ['email', 'phone'];

const withoutValues = ({ field }: Change): Change => ({ field, before: null, after: null, erased: true });

function actionOf({ before, after }: Events['record.audited']) {
  if (!before) return 'created';
  return after ? 'changed' : 'removed';
}

function rowsOf({ now }: Context, event: Events['record.audited']) {
  const { type, before, after, orgId: org_id } = event;
  const changes = changesBetween(before, after);
  if (before && after && changes.length === 0) return [];
  const personal = changes.filter(({ field }) => type === 'user' && CONTACT_FIELDS.includes(field));
  const entry = {
    org_id,
    id: randomUUID(),
    at: now,
    actor_id: event.actorId,
    action: actionOf(event),
    record_type: type,
    record_id: event.id,
    site_id: (after ?? before)?.site_id as string | undefined,
    label: event.label,
    changes: changes.map((each) => (personal.includes(each) ? withoutValues(each) : each)) as Json,
  } as const;
  const contactDetails = { org_id, entry_id: entry.id, user_id: event.id, changes: personal as Json };
  return { entry, contactDetails: personal.length > 0 ? [contactDetails] : [] };
}

export async function writeEntries(ctx: Context, events: Events['records.audited']) {
  const rows = events.flatMap((event) => rowsOf(ctx, event));
  await insertRows(
    ctx,
    'audit_entries',
    rows.map(({ entry }) => entry),
  );
  await insertRows(
    ctx,
    'audit_contact_details',
    rows.flatMap(({ contactDetails }) => contactDetails),
  );
}

export const writeEntry = (ctx: Context, event: Events['record.audited']) => writeEntries(ctx, [event]);

export const eraseContactDetails = ({ db }: Context, { userId }: Events['user.deleted']) =>
  db.deleteFrom('audit_contact_details').where('user_id', '=', userId).execute();
