import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirm } from '../../feedback/confirm';
import { textsOf } from '../../i18n/i18n';
import type { Submission } from './useSubmitForm';

/** Leaves at once if nothing would be lost, and otherwise asks. A save that is under way reports its own failure. */
export function leaveForm(form: Submission, leave: () => void) {
  if (!form.unsaved || form.isSaving()) return leave();
  const t = textsOf('common');
  void confirm({
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    destructive: true,
  }).then((agreed) => agreed && leave());
}

/** Asks before a screen, or a browser's tab, is closed on unsaved changes. */
export function useLeaveGuard(form: Submission) {
  const navigation = useNavigation();
  usePreventRemove(form.unsaved && !form.busy, ({ data }) =>
    leaveForm(form, () => navigation.dispatch(data.action)),
  );

  useEffect(() => {
    if (Platform.OS !== 'web' || !form.unsaved) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [form.unsaved]);
}
