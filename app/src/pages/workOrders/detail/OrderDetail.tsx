import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed, mayTakeBack } from '@keyround/core/workOrders/transitions';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import { AfterFirstFrame } from '../../../components/AfterFirstFrame';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/detail/Columns';
import { Menu, MenuItem } from '../../../components/detail/Menu';
import { RoundButton } from '../../../components/RoundButton';
import { Screen } from '../../../components/screen/Screen';
import { RefreshFailure, type Loadable } from '../../../components/states/QueryState';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useMember } from '../../../session/useSession';
import { OrderThread } from '../../incidents/faults/Thread';
import { ChecklistCard } from '../checklist/ChecklistCard';
import { CostCard } from './CostCard';
import { OrderFacts } from './OrderFacts';
import { OrderPhotos } from './OrderPhotos';
import { OriginCard } from './OriginCard';
import { RefusedWrites } from './RefusedWrites';
import { TimelineCard } from './TimelineCard';
import { useStatusActions } from './useStatusActions';

type Props = { order: WorkOrder; query: Loadable<unknown> };

export function OrderDetail({ order, query }: Props) {
  const t = useTexts('workOrders');
  const common = useTexts('common');
  const editable = mayTakeBack(useMember(), order) && !isClosed(order.status);
  const { main, lesser, cancel, sheet } = useStatusActions(order);

  return (
    <Screen
      title={order.number ? t('numbered', { number: order.number }) : t('one')}
      subtitle={order.site_name}
      width="wide"
      onRefresh={query.refetch}
      actions={
        editable && (
          <RoundButton
            icon={Edit2}
            label={common('edit')}
            onPress={() => go('WorkOrderEditor', { id: order.id })}
          />
        )
      }
      footer={main && <Button {...main} />}
    >
      <RefreshFailure query={query} />
      <Columns
        aside={
          <AfterFirstFrame>
            <TimelineCard order={order} />
            <OrderPhotos order={order} />
            {cancel && (
              <Menu>
                <MenuItem {...cancel} />
              </Menu>
            )}
            {sheet}
          </AfterFirstFrame>
        }
      >
        <RefusedWrites orderId={order.id} />
        <OrderFacts order={order} actions={lesser} />
        {order.origins.map((origin) => (
          <OriginCard key={origin.id} origin={origin} order={order} />
        ))}
        {order.checklist.length > 0 && <ChecklistCard order={order} />}
        <AfterFirstFrame>
          <CostCard order={order} />
          <OrderThread thread={order.thread} zone={order.timezone} />
        </AfterFirstFrame>
      </Columns>
    </Screen>
  );
}
