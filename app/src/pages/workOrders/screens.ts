import type { OrderSummary } from '@keyround/core/workOrders/records';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    /** The filters of `listWorkOrders`. With none that reaches closed orders, it lists the open ones. */
    WorkOrders: Partial<
      Pick<OrderSummary, 'status' | 'priority' | 'source'> &
        Record<'q' | 'assignee_id' | 'source_id' | 'from' | 'to', string> &
        Record<'all' | 'open' | 'overdue' | 'unassigned', 'true'> & {
          compliance: 'counted' | 'on_time' | 'missed';
          dated: 'created' | 'completed' | 'planned';
        }
    >;
    NewWorkOrder: Partial<
      Record<
        'site_id' | 'asset_id' | 'asset_name' | 'title' | 'description' | 'follows_id' | 'follows_step',
        string
      >
    >;
    WorkOrder: { id: string };
    WorkOrderEditor: { id: string };
  }
}

export const workOrderScreens = {
  WorkOrders: {
    path: 'work-orders',
    component: later('WorkOrdersScreen'),
    for: 'work_orders.work',
    menu: { icon: ClipboardText, label: () => textsOf('workOrders')('title') },
  },
  NewWorkOrder: { path: 'work-orders/new', component: later('NewWorkOrderScreen'), for: 'work_orders.work' },
  WorkOrder: { path: 'work-orders/:id', component: later('WorkOrderScreen'), for: 'work_orders.work' },
  WorkOrderEditor: {
    path: 'work-orders/:id/edit',
    component: later('WorkOrderEditorScreen'),
    for: 'work_orders.work',
  },
} satisfies Screens;
