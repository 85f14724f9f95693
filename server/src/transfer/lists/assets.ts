import { contract, type Received } from '@keyround/core/api/contract';
import { announceAsset } from '../../assets/events';
import { listedColumns, visibleAssets } from '../../assets/readAssets';
import { everyRow } from '../../platform/database/batches';
import { insertRows, updateRows } from '../../platform/database/manyRows';
import { worthAnnouncing } from '../../platform/worthAnnouncing';
import { labelChecker, unbound, withNewLabel } from './labelled';
import { asKey, editsOf, type List } from './list';

type Fields = Received<'createAsset'>;

export const assets: List<Fields & { org_id: string; id: string }, Fields> = {
  schemas: { create: contract.createAsset.input, edit: contract.editAsset.input },
  // The shown status would come back as an edit, and keep the asset down after its repair.
  records: (ctx) =>
    everyRow(
      visibleAssets(ctx)
        .select(listedColumns.filter((column) => column !== 'status'))
        .select(['org_id', 'edited_status as status']),
      { by: ['sort_name', 'id'] },
    ),
  keyOf: ({ code }) => asKey(code),
  defaults: ({ site_id }) => ({
    ...unbound,
    site_id,
    category: '',
    location: '',
    status: 'operational',
    maker: '',
    model: '',
    serial: '',
    install_date: null,
    warranty_date: null,
  }),
  checker: labelChecker,

  async create(ctx, records) {
    const rows = records.map(({ status, ...fields }) =>
      withNewLabel(ctx, { ...fields, edited_status: status }),
    );
    await insertRows(ctx, 'assets', rows);
    for (const asset of worthAnnouncing(rows)) await announceAsset(ctx, asset);
  },

  async update(ctx, updates) {
    const rows = editsOf(updates).map(({ status, ...edit }) => ({
      ...edit,
      edited_status: status,
      labelled_at: ctx.now,
    }));
    await updateRows(ctx, 'assets', rows);
    const atOldAndNewSites = updates.flatMap(({ before, changes: { site_id } }) =>
      site_id ? [before, { ...before, site_id }] : before,
    );
    for (const asset of worthAnnouncing(atOldAndNewSites)) await announceAsset(ctx, asset);
  },
};
