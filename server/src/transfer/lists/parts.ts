import { contract } from '@keyround/core/api/contract';
import { visibleParts } from '../../parts/readParts';
import { createManyParts, editManyParts, type PartFields } from '../../parts/saveManyParts';
import { everyRow } from '../../platform/database/batches';
import { asKey, editsOf, type List } from './list';

const usualUnit = { en: 'pcs', es: 'ud' };
const moveReason = { en: 'Imported from a file', es: 'Importado de un archivo' };

export const parts: List<PartFields & { id: string }, PartFields> = {
  schemas: { create: contract.editPart.input.required(), edit: contract.editPart.input },
  records: (ctx) => everyRow(visibleParts(ctx).selectAll(), { by: ['sort_name', 'id'] }),
  keyOf: ({ sku }) => asKey(sku),
  defaults: ({ language }) => ({
    unit: usualUnit[language],
    qty: '0',
    min_qty: '0',
    unit_cost: '0',
    archived: false,
  }),
  create: (ctx, records) => createManyParts(ctx, records, moveReason[ctx.language]),
  update: (ctx, updates) => editManyParts(ctx, editsOf(updates), moveReason[ctx.language]),
};
