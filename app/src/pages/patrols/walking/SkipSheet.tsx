import type { Stop } from '@keyround/core/patrolRoutes/contract';
import { patrolEndpoints } from '@keyround/core/patrols/contract';
import { useRef } from 'react';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useTexts } from '../../../i18n/useTexts';
import { useQueue } from '../../../outbox/useOutbox';
import { PhotoField } from '../../photos/PhotoField';
import { usePhotoDraft } from '../../photos/usePhotoDraft';

type Props = { runId: string; stop: Stop; onClose: () => void };

export function SkipSheet({ runId, stop, onClose }: Props) {
  const t = useTexts('walking');
  const common = useTexts('common');
  const queue = useQueue();
  const photos = usePhotoDraft();
  // If only a photo fails to store, trying again must not record the reason twice.
  const skipId = useRef<string>(undefined);
  const form = useSubmitForm({
    schema: patrolEndpoints.skipCheckpoint.input.pick({ reason: true }),
    defaults: { reason: '' },
    async onSubmit({ reason }) {
      skipId.current ??= await queue('skipCheckpoint', { id: runId, checkpoint_id: stop.id, reason });
      await photos.queue('addSkipPhoto', skipId.current);
      onClose();
    },
  });
  return (
    <FormSheet
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t('skip.title', { name: stop.name })}
      message={t('skip.message')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        kind="multiline"
        label={common('reason')}
        placeholder={t('skip.placeholder')}
      />
      <PhotoField draft={photos} />
    </FormSheet>
  );
}
