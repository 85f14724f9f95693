import { inviteInput, type Invite } from '@keyround/core/invites/contract';
import { useWatch } from 'react-hook-form';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useWrite } from '../../services/useWrite';
import { SiteField } from '../sites/SiteField';
import { RoleField } from '../users/RoleField';

type Props = { invite: Invite; onClose: () => void };

export function CorrectionSheet({ invite, onClose }: Props) {
  const t = useTexts('invites');
  const common = useTexts('common');
  const write = useWrite();
  const form = useSubmitForm({
    schema: inviteInput,
    defaults: { email: invite.email, role: invite.role, site_ids: invite.site_ids },
    async onSubmit(values) {
      await write('correctInvite', { ...values, id: invite.id });
      toast.success(t('resent'));
      onClose();
    },
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormSheet form={form} title={t('edit')} submitLabel={t('edit.save')} onClose={onClose}>
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={common('email')}
        hint={t('edit.hint')}
      />
      <RoleField form={form} name="role" />
      {role !== 'admin' && <SiteField form={form} name="site_ids" multiple />}
    </FormSheet>
  );
}
