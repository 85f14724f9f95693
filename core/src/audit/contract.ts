import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import { recordTypes } from '../api/recordTypes';
import * as reply from '../api/replies';

const change = z.object({
  field: z.string(),
  before: z.unknown(),
  after: z.unknown(),
  /** The values went with the person's account. */
  erased: z.boolean().optional(),
});
export type Change = z.output<typeof change>;

const auditEntry = z.object({
  id: reply.id,
  at: reply.instant,
  actor_id: reply.id,
  actor_name: z.string(),
  action: z.enum(['created', 'changed', 'removed']),
  record_type: z.enum(recordTypes),
  record_id: reply.id,
  /** Where the record belongs, if anywhere. */
  site_id: reply.id.nullable(),
  label: z.string(),
  changes: z.array(change),
  /** The present names of the ids in `changes`. */
  names: z.record(z.string(), z.string()),
});
export type AuditEntry = z.output<typeof auditEntry>;

export const auditSorts = ['time', 'record_type', 'actor', 'action'] as const;

export const auditEndpoints = {
  listAuditEntries: {
    summary: 'List who changed what, newest first',
    method: 'GET',
    path: '/audit',
    permission: 'audit.read',
    input: z
      .object({ record_type: input.anyOf(recordTypes), record_id: input.id, actor_id: input.id })
      .partial()
      .extend({ ...input.sorting(auditSorts, 'desc'), ...input.paging }),
    reply: reply.pageOf(auditEntry),
    records: recordTypes,
  },
} as const satisfies Endpoints;
