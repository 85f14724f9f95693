import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';
import { labelValue, scanMethods } from './labelValue';

/** The most that a QR code holds. */
const MAX_SCANNED_CHARS = 7089;
const MAX_BARCODE_CHARS = 500;

/** Spread into a write that carries a scan. */
export const scanInput = { method: z.enum(scanMethods), value: input.text(MAX_SCANNED_CHARS).min(1) };

/** Spread into the input of what has labels. Null or empty text takes that label off. */
export const labelInput = {
  barcode: input
    .text(MAX_BARCODE_CHARS)
    .transform((value) => labelValue({ method: 'qr', value }) || null)
    .nullish(),
  nfc_uid: input
    .text()
    .transform((value) => labelValue({ method: 'nfc', value }) || null)
    .refine((id) => id === null || /^[0-9A-F]{4,64}$/.test(id), refusedAs('invalid_nfc_id'))
    .nullish(),
};

/** Spread into its reply, for those who may have the codes. */
export const labelFields = {
  qr_value: z.string(),
  barcode: z.string().nullable(),
  nfc_uid: z.string().nullable(),
};

const labelOwner = z.object({
  kind: z.enum(['asset', 'checkpoint']),
  id: reply.id,
  site_id: reply.id,
  name: z.string(),
});
export type LabelOwner = z.output<typeof labelOwner>;

export const tagEndpoints = {
  resolveTag: {
    summary: 'Find the asset or checkpoint behind a scan or, by the method `code`, an asset’s typed code',
    method: 'POST',
    path: '/tags/resolve',
    permission: 'tags.resolve',
    input: z.object({ ...scanInput, method: z.enum([...scanMethods, 'code']) }),
    reply: labelOwner,
    records: [],
  },
} as const satisfies Endpoints;
