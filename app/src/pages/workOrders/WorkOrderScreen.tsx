import { useParams } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { useWorksOffline } from '../../services/workOrders';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { OrderDetail } from './detail/OrderDetail';
import { KeptOrder, OnceLoaded } from './loading';

export function WorkOrderScreen() {
  const [{ id }] = useParams<'WorkOrder'>();
  useNewsSeen(id);
  return useWorksOffline() ? (
    <KeptOrder key={id} id={id} show={OrderDetail} />
  ) : (
    <FetchedOrder key={id} id={id} />
  );
}

function FetchedOrder({ id }: { id: string }) {
  return <OnceLoaded query={useRead('getWorkOrder', { id })} show={OrderDetail} />;
}
