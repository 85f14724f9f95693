import type { Step } from '@keyround/core/workOrders/checklist';
import type { Origin } from '@keyround/core/workOrders/records';
import type { Selectable } from 'kysely';
import type { DB } from '../platform/database/schema.generated';

export interface OrderRow extends Omit<Selectable<DB['work_orders']>, 'checklist' | 'origins'> {
  checklist: Step[];
  origins: Origin[];
}
