import { workOrderEndpoints } from '@keyround/core/workOrders/contract';
import { useState } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';
import { useAddOrderPhoto, useProgress } from '../../../services/workOrders';
import { PhotoField } from '../../photos/PhotoField';
import { usePickedPhotos } from '../../photos/usePhotoDraft';
import { useOnce } from '../useOnce';

type Props = { orderId: string; onClose: () => void };

export function CommentSheet({ orderId, onClose }: Props) {
  const t = useTexts('workOrders');
  const progress = useProgress();
  const addPhoto = useAddOrderPhoto();
  const photos = usePickedPhotos();
  const once = useOnce();
  const [client_id] = useState(useDevice().newId);
  const form = useSubmitForm({
    schema: workOrderEndpoints.commentOnWorkOrder.input,
    defaults: {},
    async onSubmit({ note }) {
      await once('comment', () => progress('commentOnWorkOrder', { id: orderId, client_id, note }));
      await photos.saveEach(addPhoto('addOrderEventPhoto', client_id));
      onClose();
    },
  });
  return (
    <FormSheet
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t('addComment')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        kind="multiline"
        label={t('comment')}
        hint={t('comment.hint')}
        autoFocus
      />
      <PhotoField draft={photos} />
    </FormSheet>
  );
}
