import type { WorkOrder } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { useQueue } from '../../outbox/useOutbox';
import { goBack, goInstead, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useFreshRead } from '../../services/useRead';
import { useSave, useWrite } from '../../services/useWrite';
import { useAddOrderPhoto, useWorksOffline } from '../../services/workOrders';
import { changedFields } from '../../utils/changedFields';
import { wallClock } from '../../utils/wallClock';
import { usePickedPhotos } from '../photos/usePhotoDraft';
import { OrderForm } from './OrderForm';
import { useOnce } from './useOnce';

export function NewWorkOrderScreen() {
  const t = useTexts('workOrders');
  const [given] = useParams<'NewWorkOrder'>();
  const { current } = useSites();
  const worksOffline = useWorksOffline();
  const save = useSave('createWorkOrder', 'editWorkOrder');
  const queue = useQueue();
  const once = useOnce();
  const photos = usePickedPhotos();
  const addPhoto = useAddOrderPhoto();
  const [client_id] = useState(useDevice().newId);

  return (
    <OrderForm
      title={t(worksOffline && !given.follows_id ? 'logWork' : 'new')}
      defaults={{ site_id: current?.id, priority: given.follows_id ? 'high' : 'medium', ...given }}
      assetName={given.asset_name}
      photos={photos}
      onSubmit={async (values) => {
        if (worksOffline) await once('order', () => queue('createWorkOrder', { ...values, client_id }));
        const id = worksOffline ? client_id : (await save(values)).id;
        await photos.saveEach(addPhoto('addWorkOrderPhoto', id));
        if (given.follows_id) goBack();
        else goInstead('WorkOrder', { id });
      }}
    />
  );
}

export function WorkOrderEditorScreen() {
  const t = useTexts('workOrders');
  const [{ id }] = useParams<'WorkOrderEditor'>();
  const order = useFreshRead('getWorkOrder', { id });
  if (order.data) return <OrderEditor order={order.data} />;
  return (
    <Screen title={t('one')}>
      <NotLoaded query={order} />
    </Screen>
  );
}

function draftOf({ due_at, due_date, timezone, ...order }: WorkOrder) {
  const { site_id, title, description, priority, asset_id, assignee_id, checklist } = order;
  const moment = due_at && !due_date ? wallClock(due_at, timezone) : undefined;
  return {
    site_id,
    title,
    description,
    priority,
    asset_id,
    assignee_id,
    checklist,
    due_date: moment?.date ?? due_date,
    due_time: moment?.time ?? null,
  };
}

function OrderEditor({ order }: { order: WorkOrder }) {
  const t = useTexts('workOrders');
  const write = useWrite();
  const [opening] = useState(() => draftOf(order));
  return (
    <OrderForm
      title={t('numbered', { number: order.number })}
      order={order}
      assetName={order.asset_name}
      defaults={opening}
      onSubmit={async ({ due_date, due_time, ...values }) => {
        const dueChanged = due_date !== opening.due_date || due_time !== opening.due_time;
        await write('editWorkOrder', {
          id: order.id,
          ...changedFields(opening, values),
          ...(dueChanged && { due_date, due_time }),
        });
        goBack();
      }}
    />
  );
}
