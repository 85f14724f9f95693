import { organizationEndpoints } from '@keyround/core/organizations/contract';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { useWrite } from '../../services/useWrite';
import { TimeZoneField } from '../sites/TimeZoneField';

export function OrganizationSetupScreen() {
  const t = useTexts('organizations');
  const write = useWrite();
  const form = useSubmitForm({
    schema: organizationEndpoints.createOrganization.input,
    defaults: { timezone: useDevice().region().timeZone },
    onSubmit: (values) => write('createOrganization', values),
  });
  return (
    <FormScreen
      title={t('setup.title')}
      subtitle={t('setup.prompt')}
      form={form}
      submitLabel={t('setup.create')}
    >
      <FormCard>
        <TextField form={form} name="name" label={t('name')} />
        <TimeZoneField form={form} name="timezone" />
      </FormCard>
    </FormScreen>
  );
}
