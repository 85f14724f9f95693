import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../platform/context';
import { everyRow } from '../../platform/database/batches';
import { inOrganization } from '../../platform/scope';
import { newLabel } from '../../tags/labels';

// What assets and checkpoints share.

const methods = [
  ['barcode', 'qr'],
  ['nfc_uid', 'nfc'],
] as const;

export const unbound = { barcode: null, nfc_uid: null };

export const withNewLabel = <Fields>(ctx: MemberContext, fields: Fields) => ({
  ...fields,
  ...newLabel(ctx),
  org_id: ctx.caller.orgId,
  id: randomUUID(),
  created_at: ctx.now,
});

/** The database would refuse a tag's second owner too, but could not name the row. */
export async function labelChecker(ctx: MemberContext, fields: string[]) {
  const inUse = new Set<string>();
  if (methods.some(([field]) => fields.includes(field))) {
    const labels = ctx.db
      .selectFrom('labels')
      .select(['method', 'value'])
      .where(inOrganization(ctx.caller, 'labels'))
      .where('revoked_at', 'is', null);
    for await (const { method, value } of everyRow(labels, { by: ['value', 'method'] }))
      inUse.add(`${method} ${value}`);
  }
  return (changes: { barcode?: string | null; nfc_uid?: string | null }) =>
    methods.flatMap(([field, method]) => {
      if (!changes[field]) return [];
      const label = `${method} ${changes[field]}`;
      if (inUse.has(label)) return { field, code: 'tag_in_use' as const };
      inUse.add(label);
      return [];
    });
}
