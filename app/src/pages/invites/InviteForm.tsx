import { pastedAddresses } from '@keyround/core/invites/addresses';
import { inviteTerms } from '@keyround/core/invites/contract';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField';
import { FormCard } from '../../components/form/FormCard';
import { useLeaveGuard } from '../../components/form/leaving';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { toast } from '../../feedback/toast';
import { languageOptions } from '../../i18n/languageOptions';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useWrite } from '../../services/useWrite';
import { SiteField } from '../sites/SiteField';
import { RoleField } from '../users/RoleField';

const schema = inviteTerms.safeExtend({ emails: pastedAddresses });

export function InviteForm() {
  const t = useTexts('invites');
  const write = useWrite();
  const { implied } = useSites();
  const form = useSubmitForm({
    schema,
    defaults: { emails: '', role: null, site_ids: implied ? [implied.id] : [], language: useLanguage() },
    clearOnSave: true,
    async onSubmit(values) {
      const { invited, already_members } = await write('createInvites', values);
      const sent = t('sent', { count: invited });
      if (already_members === 0) toast.success(sent);
      else toast.info(`${sent}. ${t('passedOver', { count: already_members })}`);
    },
  });
  useLeaveGuard(form);
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormCard>
      <TextField
        form={form}
        name="emails"
        kind="multiline"
        inputMode="email"
        autoCapitalize="none"
        label={t('addresses')}
        hint={t('addresses.hint')}
      />
      <RoleField form={form} name="role" />
      {role !== 'admin' && <SiteField form={form} name="site_ids" multiple />}
      <ChipsField form={form} name="language" label={t('language')} options={languageOptions} />
      <SubmitButton form={form} label={t('send')} icon={Send2} />
    </FormCard>
  );
}
