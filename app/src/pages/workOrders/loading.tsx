import type { WorkOrder } from '@keyround/core/workOrders/records';
import type { ComponentType } from 'react';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded, type Loadable } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { useRead } from '../../services/useRead';

type Query = { query: Loadable<WorkOrder> };
type Shown = { show: ComponentType<Query & { order: WorkOrder }> };

/** A technician's order. Only one that was closed a while ago has to come from the server. */
export function KeptOrder({ id, show }: Shown & { id: string }) {
  const mine = useKept('getMyWorkOrders');
  const kept = mine.data?.orders.find((order) => order.id === id);
  const fetched = useRead('getWorkOrder', mine.data && !kept ? { id } : null);
  return <OnceLoaded query={mine.data && !kept ? fetched : { ...mine, data: kept }} show={show} />;
}

export function OnceLoaded({ query, show: Loaded }: Query & Shown) {
  const t = useTexts('workOrders');
  if (query.data) return <Loaded order={query.data} query={query} />;
  return (
    <Screen title={t('one')}>
      <NotLoaded query={query} />
    </Screen>
  );
}
