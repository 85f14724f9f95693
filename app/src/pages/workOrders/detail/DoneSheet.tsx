import { note } from '@keyround/core/api/inputs';
import { workOrderEndpoints } from '@keyround/core/workOrders/contract';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { useState } from 'react';
import { z } from 'zod';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';
import { useOutboxItems } from '../../../outbox/useOutbox';
import { useAddOrderPhoto, useProgress } from '../../../services/workOrders';
import { PhotoField } from '../../photos/PhotoField';
import { usePickedPhotos } from '../../photos/usePhotoDraft';
import { useOnce } from '../useOnce';

type Props = { order: WorkOrder; onClose: () => void };

const schema = z.object({ note, hours: workOrderEndpoints.logHours.input.shape.hours.optional() });

export function DoneSheet({ order, onClose }: Props) {
  const t = useTexts('workOrders');
  const progress = useProgress();
  const addPhoto = useAddOrderPhoto();
  const photos = usePickedPhotos();
  const once = useOnce();
  const { newId } = useDevice();
  // A refused try is replaced under its id, which its photos are waiting for.
  const refused = useOutboxItems().find(
    ({ input, refusal }) => refusal && input.id === order.id && input.status === 'done',
  );
  const [client_id] = useState(refused?.id ?? newId);
  const [asksHours] = useState(Number(order.labour_hours) === 0);
  const { id } = order;
  const form = useSubmitForm({
    schema,
    defaults: { note: refused?.input.note as string | undefined },
    async onSubmit({ note, hours }) {
      // A quick job is often finished before anyone thinks of pressing Start.
      if (order.status === 'assigned' || order.status === 'on_hold') {
        await once('start', () => progress('setWorkOrderStatus', { id, status: 'in_progress' }));
      }
      if (hours) await once('hours', () => progress('logHours', { id, hours }));
      await once('done', () => progress('setWorkOrderStatus', { id, client_id, status: 'done', note }));
      await photos.saveEach(addPhoto('addOrderEventPhoto', client_id));
      onClose();
    },
  });
  return (
    <FormSheet
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t('markDone')}
      message={order.title}
      submitLabel={t('markDone')}
      onClose={onClose}
    >
      <TextField form={form} name="note" kind="multiline" label={t('whatWasDone')} autoFocus />
      {asksHours && (
        <NumberField form={form} name="hours" kind="decimal" label={t('hoursSpent')} unit="h" optional />
      )}
      <PhotoField draft={photos} />
    </FormSheet>
  );
}
