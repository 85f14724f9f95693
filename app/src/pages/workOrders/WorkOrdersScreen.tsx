import { useWorksOffline } from '../../services/workOrders';
import { ManagedOrders } from './list/ManagedOrders';
import { OwnOrders } from './list/OwnOrders';

export function WorkOrdersScreen() {
  return useWorksOffline() ? <OwnOrders /> : <ManagedOrders />;
}
