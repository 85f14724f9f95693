import { line } from '@keyround/core/api/inputs';
import { z } from 'zod';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { toast } from '../../feedback/toast';
import { useNfcTags } from '../../hooks/useNfcTags';
import { useTexts } from '../../i18n/useTexts';
import { NfcNotice } from './NfcNotice';

type Props = {
  replaces: boolean;
  onBind: (tag: { nfc_uid: string }) => Promise<unknown>;
  onClose: () => void;
};

const tagInput = z.object({ nfc_uid: line });

export function BindNfcSheet({ replaces, onBind, onClose }: Props) {
  const t = useTexts('tags');
  const form = useSubmitForm({
    schema: tagInput,
    defaults: { nfc_uid: '' },
    async onSubmit(tag) {
      await onBind(tag);
      toast.success(t('bound.nfc'));
      onClose();
    },
  });
  const reader = useNfcTags({
    prompt: t('nfc.prompt'),
    onTag(id) {
      form.setValue('nfc_uid', id);
      form.submit();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('bindNfc')}
      message={replaces ? t('bindNfc.replaces') : undefined}
      submitLabel={t('bind')}
      onClose={onClose}
    >
      <NfcNotice reader={reader} otherwise={t('nfc.typeIt')} />
      <TextField form={form} name="nfc_uid" kind="code" label={t('nfcId')} placeholder="04:0A:1B:2C" />
    </FormSheet>
  );
}
