import type { Alert } from '@keyround/core/alerts/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { explainFailure } from '../../api/failure';
import { NoteSheet } from '../../components/form/NoteSheet';
import { useDevice } from '../../domain/device';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useWrite } from '../../services/useWrite';
import { alertTitle } from './looks';

/** Acknowledging an alert, and resolving it with a note. */
export function useAnswer(alert: Alert) {
  const t = useTexts('alerts');
  const language = useLanguage();
  const write = useWrite();
  const { newId } = useDevice();
  // Held, because another alert may take the screen while the note is being typed.
  const [resolving, setResolving] = useState<Alert | null>(null);
  const { mutate, isPending, error } = useMutation({
    // Always under a new id: the alert may have been raised again since an attempt whose reply was lost.
    mutationFn: () => write('acknowledgeAlert', { id: alert.id, client_id: newId() }),
  });

  return {
    acknowledge: { label: t('acknowledge'), busy: isPending, onPress: () => mutate() },
    failure: error && alert.status === 'active' ? explainFailure(error, language).message : undefined,
    resolve: { label: t(alert.drill ? 'drill.end' : 'resolve'), onPress: () => setResolving(alert) },
    sheet: resolving && (
      <NoteSheet
        title={alertTitle(t, resolving)}
        message={
          alert.id !== resolving.id && alert.status === 'active'
            ? t('resolve.another', { title: alertTitle(t, alert) })
            : t('resolve.message')
        }
        label={t('resolve.note')}
        optional={resolving.drill}
        submitLabel={t(resolving.drill ? 'drill.end' : 'resolve.submit')}
        onSubmit={(note) => write('resolveAlert', { id: resolving.id, note })}
        onClose={() => setResolving(null)}
      />
    ),
  };
}
