import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import { orderSorts } from '@keyround/core/workOrders/contract';
import type { OrderSummary } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/list/PagedList';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/screen/Screen';
import { Row } from '../../../components/Stack';
import { useTexts } from '../../../i18n/useTexts';
import { go, useParams } from '../../../routes/navigate';
import { useClearable } from '../../../routes/useFilters';
import { useSort } from '../../../routes/useSort';
import { useSites } from '../../../services/sites';
import { usePages, useRead } from '../../../services/useRead';
import { AssignSheet } from '../AssignSheet';
import { useOrderColumns } from '../useOrderColumns';
import { useOrderWords } from '../useOrderWords';
import { OrderFilterBar, viewOf } from './OrderFilterBar';
import { RowCheckbox } from './RowCheckbox';

export function ManagedOrders() {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const words = useOrderWords();
  const columns = useOrderColumns({ withAssignee: true });
  const site_id = useSites().chosen?.id;
  const [filters] = useParams<'WorkOrders'>();
  const { onClearFilters } = useClearable();
  const { asked, sortable } = useSort(orderSorts, 'desc');
  const { all, open, ...narrowing } = filters;
  const filtered = Object.values(narrowing).some(Boolean);
  const orders = usePages('listWorkOrders', {
    ...narrowing,
    site_id,
    sort: asked,
    direction: sortable.sort.direction,
    open: viewOf(filters) === 'open' || undefined,
  });
  const counts = useRead('countWorkOrders', { site_id }).data;
  const hasHistory = useRead('listWorkOrders', counts?.open === 0 ? { site_id, limit: 1 } : null).data?.items
    .length;
  // Null unless orders are being chosen for assignment.
  const [chosen, setChosen] = useState<OrderSummary[] | null>(null);
  const [assigning, setAssigning] = useState(false);

  const create = () => go('NewWorkOrder');
  const isChosen = (order: OrderSummary) => Boolean(chosen?.some(({ id }) => id === order.id));
  function toggle(order: OrderSummary) {
    if (!chosen || isClosed(order.status)) return;
    setChosen(isChosen(order) ? chosen.filter(({ id }) => id !== order.id) : [...chosen, order]);
  }
  const chooseAllShown = () =>
    setChosen((orders.data ?? []).filter(({ status }) => !isClosed(status)).slice(0, MAX_PAGE_ITEMS));

  return (
    <Screen
      title={t('title')}
      subtitle={
        counts && [
          t('openCount', { count: counts.open }),
          counts.overdue > 0 && t('overdueCount', { count: counts.overdue }),
        ]
      }
      scroll={false}
      actions={<RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
      footer={
        chosen && (
          <Row gap="small" justify="flex-end" wrap>
            <Button compact variant="quiet" label={common('cancel')} onPress={() => setChosen(null)} />
            <Button compact variant="quiet" label={t('chooseAll')} onPress={chooseAllShown} />
            <Button
              compact
              label={t('assignCount', { total: chosen.length })}
              disabled={chosen.length === 0}
              onPress={() => setAssigning(true)}
            />
          </Row>
        )
      }
    >
      <PagedList
        query={orders}
        header={
          <OrderFilterBar
            counts={counts}
            action={
              (counts?.open ?? 0) > 1 && {
                label: t('assignSeveral'),
                icon: TaskSquare,
                onPress: () => setChosen(chosen ? null : []),
              }
            }
          />
        }
        row={(order) => ({
          ...words.row(order, order.assignee_name),
          trailing: chosen && !isClosed(order.status) && (
            <RowCheckbox
              label={`#${order.number} ${order.title}`}
              checked={isChosen(order)}
              onPress={() => toggle(order)}
            />
          ),
        })}
        columns={columns}
        {...sortable}
        sort={asked && sortable.sort}
        onOpen={chosen ? toggle : ({ id }) => go('WorkOrder', { id })}
        filtered={filtered}
        onClearFilters={onClearFilters}
        empty={{
          icon: ClipboardText,
          title: t(hasHistory ? 'caughtUp.title' : 'empty.title'),
          message: t(hasHistory ? 'noneOpen' : 'empty.message'),
          action: { label: t(hasHistory ? 'new' : 'empty.action'), onPress: create },
        }}
      />
      {assigning && chosen && (
        <AssignSheet orders={chosen} onAssigned={() => setChosen(null)} onClose={() => setAssigning(false)} />
      )}
    </Screen>
  );
}
