import type { Reply } from '@keyround/core/api/contract';
import { organizationEndpoints } from '@keyround/core/organizations/contract';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack } from '../../routes/navigate';
import { useFreshRead } from '../../services/useRead';
import { useWrite } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { TimeZoneField } from '../sites/TimeZoneField';

export function OrganizationEditorScreen() {
  const t = useTexts('organizations');
  const query = useFreshRead('getOrganization', { id: useMember().org_id });
  if (query.data) return <OrganizationForm organization={query.data} />;
  return (
    <Screen title={t('edit')}>
      <NotLoaded query={query} />
    </Screen>
  );
}

function OrganizationForm({ organization }: { organization: Reply<'getOrganization'> }) {
  const t = useTexts('organizations');
  const write = useWrite();
  const form = useSubmitForm({
    schema: organizationEndpoints.editOrganization.input,
    defaults: organization,
    async onSubmit(values) {
      await write('editOrganization', { ...values, id: organization.id });
      toast.success(t('saved'));
      goBack();
    },
  });
  const currency = useWatch({ control: form.control, name: 'currency' }) ?? '';

  return (
    <FormScreen form={form} title={t('edit')}>
      <FormCard>
        <TextField form={form} name="name" label={t('name')} />
        <TimeZoneField form={form} name="timezone" hint={t('timeZone.hint')} />
        <TextField
          form={form}
          name="emergency_phone"
          kind="phone"
          autoComplete="off"
          label={t('emergencyPhone')}
          hint={t('emergencyPhone.hint')}
          optional
        />
      </FormCard>
      <FormCard title={t('costs')}>
        <TextField
          form={form}
          name="currency"
          kind="code"
          autoCapitalize="characters"
          label={t('currency')}
          hint={t('currency.hint')}
        />
        <NumberField
          form={form}
          name="labour_rate"
          kind="decimal"
          unit={`${currency.toUpperCase()}/h`}
          label={t('labourRate')}
          hint={t('labourRate.hint')}
        />
      </FormCard>
    </FormScreen>
  );
}
