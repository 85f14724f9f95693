import { contract, type Received } from '@keyround/core/api/contract';
import { announceCheckpoint } from '../../checkpoints/events';
import { visibleCheckpoints } from '../../checkpoints/readCheckpoints';
import { emit } from '../../platform/context';
import { everyRow } from '../../platform/database/batches';
import { insertRows, updateRows } from '../../platform/database/manyRows';
import { worthAnnouncing } from '../../platform/worthAnnouncing';
import { labelChecker, unbound, withNewLabel } from './labelled';
import { asKey, editsOf, type List } from './list';

type Fields = Received<'createCheckpoint'>;

export const checkpoints: List<Fields & { org_id: string; id: string }, Fields> = {
  schemas: { create: contract.createCheckpoint.input, edit: contract.editCheckpoint.input },
  records: (ctx) =>
    everyRow(visibleCheckpoints(ctx).select('org_id').where('archived', '=', false), {
      by: ['site_id', 'sort_name', 'id'],
    }),
  keyOf: ({ site_id, name }) => `${site_id} ${asKey(name)}`,
  defaults: ({ site_id }) => ({ ...unbound, site_id, instruction: '' }),
  checker: labelChecker,

  async create(ctx, records) {
    const rows = records.map((fields) => withNewLabel(ctx, fields));
    await insertRows(ctx, 'checkpoints', rows);
    for (const checkpoint of worthAnnouncing(rows)) await announceCheckpoint(ctx, checkpoint);
  },

  async update(ctx, updates) {
    await updateRows(
      ctx,
      'checkpoints',
      editsOf(updates).map((edit) => ({ ...edit, labelled_at: ctx.now })),
    );
    const edited = updates.map(({ before }) => before);
    for (const checkpoint of worthAnnouncing(edited)) await announceCheckpoint(ctx, checkpoint);
    for (const { org_id, id } of edited) await emit(ctx, 'checkpoint.edited', { orgId: org_id, id });
  },
};
