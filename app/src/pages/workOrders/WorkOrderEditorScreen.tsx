import type { WorkOrder } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { useChangedFields } from '../../components/form/useChangedFields';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { useQueue } from '../../outbox/useOutbox';
import { goBack, goInstead, useParams } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { useSave, useWrite } from '../../services/useWrite';
import { useAddOrderPhoto, useWorksOffline } from '../../services/workOrders';
import { wallClock } from '../../utils/wallClock';
import { useReportingSite } from '../attendance/useDutySite';
import { usePickedPhotos } from '../photos/usePhotoDraft';
import { KeptOrder, OnceLoaded } from './loading';
import { OrderForm } from './OrderForm';
import { useOnce } from './useOnce';

export function NewWorkOrderScreen() {
  const t = useTexts('workOrders');
  const [given] = useParams<'NewWorkOrder'>();
  const here = useReportingSite();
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
      defaults={{ site_id: here?.id, priority: given.follows_id ? 'high' : 'medium', ...given }}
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
  const [{ id }] = useParams<'WorkOrderEditor'>();
  return useWorksOffline() ? <KeptOrder id={id} show={OrderEditor} /> : <FreshOrder id={id} />;
}

function FreshOrder({ id }: { id: string }) {
  return <OnceLoaded query={useFreshRead('getWorkOrder', { id })} show={OrderEditor} />;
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
  const [write, queue, worksOffline] = [useWrite(), useQueue(), useWorksOffline()];
  const [opening] = useState(() => draftOf(order));
  const changesIn = useChangedFields(opening);
  return (
    <OrderForm
      title={order.number ? t('numbered', { number: order.number }) : t('one')}
      order={order}
      assetName={order.asset_name}
      defaults={opening}
      onSubmit={async ({ due_date, due_time, ...values }) => {
        const dueChanged = Object.keys(changesIn({ due_date, due_time })).length > 0;
        const changes = { id: order.id, ...changesIn(values) };
        if (worksOffline) await queue('rewordWorkOrder', changes);
        else await write('editWorkOrder', { ...changes, ...(dueChanged && { due_date, due_time }) });
        goBack();
      }}
    />
  );
}
