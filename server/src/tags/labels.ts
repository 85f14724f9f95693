import { labelValue, type Scan } from '@keyround/core/tags/labelValue';
import type { Instant } from '@keyround/core/values/time';
import { randomBytes } from 'node:crypto';
import type { Context, MemberContext } from '../platform/context';
import { compiledOnce, type Blanks } from '../platform/database/compiledOnce';

/**
 * The columns that give a new record its QR label, or replace the one it has. An edit that may bind a barcode or NFC
 * tag sets `labelled_at` too. From there the table's `keep_labels` trigger records and revokes.
 */
export const newLabel = ({ now }: Context) => ({
  qr_value: randomBytes(16).toString('hex'),
  labelled_at: now,
});

const readLabel = compiledOnce((db, { at, ...label }: Blanks<Scan & { org_id: string; at: Instant }>) =>
  db
    .selectFrom('labels')
    .select(['owner_kind', 'owner_id', 'revoked_at'])
    .where((eb) => eb.and(label))
    .where((eb) => eb('revoked_at', 'is', null).or('revoked_at', '>', at))
    .orderBy('id'),
);

/** Whose label it was when scanned at `at`. `revoked_at` is set if it has been replaced since. */
export const findLabelAsOf = async (ctx: MemberContext, scan: Scan, at: Instant) =>
  (await readLabel(ctx, { org_id: ctx.caller.orgId, method: scan.method, value: labelValue(scan), at }))[0];
