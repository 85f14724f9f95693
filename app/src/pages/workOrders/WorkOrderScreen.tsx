import type { WorkOrder } from '@keyround/core/workOrders/records';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded, type Loadable } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { useParams } from '../../routes/navigate';
import { useRead } from '../../services/useRead';
import { useWorksOffline } from '../../services/workOrders';
import { useNewsSeen } from '../inbox/useNewsSeen';
import { OrderDetail } from './detail/OrderDetail';

type Props = { id: string };

export function WorkOrderScreen() {
  const [{ id }] = useParams<'WorkOrder'>();
  useNewsSeen(id);
  return useWorksOffline() ? <KeptOrder key={id} id={id} /> : <FetchedOrder key={id} id={id} />;
}

/** Only an order that was closed a while ago has to come from the server. */
function KeptOrder({ id }: Props) {
  const mine = useKept('getMyWorkOrders');
  const kept = mine.data?.orders.find((order) => order.id === id);
  const fetched = useRead('getWorkOrder', mine.data && !kept ? { id } : null);
  return <OnceLoaded query={mine.data && !kept ? fetched : { ...mine, data: kept }} />;
}

function FetchedOrder({ id }: Props) {
  return <OnceLoaded query={useRead('getWorkOrder', { id })} />;
}

function OnceLoaded({ query }: { query: Loadable<WorkOrder> }) {
  const t = useTexts('workOrders');
  if (query.data) return <OrderDetail order={query.data} query={query} />;
  return (
    <Screen title={t('one')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
