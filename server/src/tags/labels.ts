import { labelValue, type Scan } from '@keyround/core/tags/labelValue';
import type { Instant } from '@keyround/core/values/time';
import { randomBytes } from 'node:crypto';
import type { Context, MemberContext } from '../platform/context';
import { inOrganization } from '../platform/scope';

/**
 * The columns that give a new record its QR label, or replace the one it has. An edit that may bind a barcode or NFC
 * tag sets `labelled_at` too. From there the table's `keep_labels` trigger records and revokes.
 */
export const newLabel = ({ now }: Context) => ({
  qr_value: randomBytes(16).toString('hex'),
  labelled_at: now,
});

/** Whose label it was when scanned at `at`. `revoked_at` is set if it has been replaced since. */
export const findLabelAsOf = ({ db, caller }: MemberContext, scan: Scan, at: Instant) =>
  db
    .selectFrom('labels')
    .select(['owner_kind', 'owner_id', 'revoked_at'])
    .where(inOrganization(caller, 'labels'))
    .where('value', '=', labelValue(scan))
    .where('method', '=', scan.method)
    .where((eb) => eb('revoked_at', 'is', null).or('revoked_at', '>', at))
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
