import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { refusedAs } from '../problems/validation';

export const quantity = input.decimal({ places: 4 });
export const someQuantity = input.decimal({ places: 4, min: 0.0001 });

const partInput = z.object({
  name: input.line,
  sku: input.text(80).min(1),
  unit: input.text(20).min(1),
  qty: quantity,
  min_qty: quantity,
  unit_cost: input.price,
});

export const part = z.object({
  id: reply.id,
  org_id: reply.id,
  name: z.string(),
  sku: z.string(),
  unit: z.string(),
  qty: reply.decimal,
  min_qty: reply.decimal,
  unit_cost: reply.decimal,
  low_stock: z.boolean(),
  archived: z.boolean(),
});
export type Part = z.output<typeof part>;

const keptPart = part.omit({ org_id: true }).extend({
  /** Those of the caller's latest moves that `qty` counts. A phone that lost a reply still holds such a move as unsent. */
  own_move_ids: z.array(reply.id).optional(),
});
export type KeptPart = z.output<typeof keptPart>;

const stockMove = z.object({
  id: reply.id,
  part_id: reply.id,
  kind: z.enum(['opening', 'adjustment', 'used', 'returned']),
  delta: reply.decimal,
  qty_after: reply.decimal,
  reason: z.string(),
  at: reply.instant,
  user_id: reply.id,
  user_name: z.string(),
  /** Both are null for an order that the reader may not see. */
  work_order_id: reply.id.nullable(),
  work_order_number: z.number().nullable(),
});
export type StockMove = z.output<typeof stockMove>;

export const partSorts = ['name', 'sku', 'qty', 'min_qty', 'unit_cost', 'status'] as const;

export const partEndpoints = {
  listParts: {
    summary: 'List parts, with a search of name and SKU',
    method: 'GET',
    path: '/parts',
    permission: 'parts.read',
    input: z.object({
      q: input.text().optional(),
      low_stock: input.flag.optional(),
      archived: input.flag.default(false),
      ...input.sorting(partSorts),
      ...input.paging,
    }),
    reply: reply.pageOf(part),
    records: ['part'],
  },
  countParts: {
    summary: 'Count the parts, and those under their minimum',
    method: 'GET',
    path: '/parts/counts',
    permission: 'parts.read',
    reply: z.object({ total: z.number(), low_stock: z.number() }),
    records: ['part'],
  },
  getMyParts: {
    summary: 'Read all parts at once, to keep on the device',
    method: 'GET',
    path: '/me/parts',
    permission: 'parts.read',
    reply: z.object({ parts: z.array(keptPart) }),
    records: ['part'],
  },
  getPart: {
    summary: 'Read a part',
    method: 'GET',
    path: '/parts/{id}',
    permission: 'parts.read',
    reply: part,
    records: ['part'],
  },
  createPart: {
    summary: 'Create a part. Its opening stock is its first move',
    method: 'POST',
    path: '/parts',
    permission: 'parts.manage',
    input: partInput,
    reply: part,
    status: 201,
    records: ['part'],
  },
  editPart: {
    summary: 'Edit, archive or restore a part. A changed quantity is a move',
    method: 'PATCH',
    path: '/parts/{id}',
    permission: 'parts.manage',
    input: partInput.extend({ archived: z.boolean() }).partial(),
    reply: part,
    records: ['part'],
  },
  listStockMoves: {
    summary: 'List a part’s moves, newest first',
    method: 'GET',
    path: '/parts/{id}/moves',
    permission: 'parts.read',
    input: z.object(input.paging),
    reply: reply.pageOf(stockMove),
    records: ['part'],
  },
  adjustStock: {
    summary: 'Add or remove stock, with a reason',
    method: 'POST',
    path: '/parts/{id}/moves',
    permission: 'parts.manage',
    input: z.object({
      delta: input
        .decimal({ places: 4, min: -999_999_999 })
        .refine((delta) => Number(delta) !== 0, refusedAs('zero_change')),
      reason: input.text(1000).min(1),
    }),
    reply: stockMove,
    status: 201,
    records: ['part'],
  },
} as const satisfies Endpoints;
