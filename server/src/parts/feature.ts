import type { Feature } from '../platform/feature';
import { write, writeRecord } from '../platform/http/handler';
import { adjustStock } from './moveStock';
import { countParts, getMyParts, getPart, listParts } from './readParts';
import { createPart, editPart } from './savePart';

export const parts: Feature = {
  routes: {
    listParts,
    countParts,
    getMyParts,
    getPart,
    createPart: writeRecord(createPart, getPart),
    editPart: writeRecord(editPart, getPart),
    adjustStock: write(adjustStock),
  },
  constraints: { one_part_per_sku: 'sku_taken' },
};
