import { organizationEndpoints } from '@keyround/core/organizations/contract';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import { useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormCard } from '../../components/form/FormCard';
import { NumberField } from '../../components/form/NumberField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { useSave } from '../../services/useWrite';
import { Cover } from '../auth/Cover';
import { TimeZoneField } from '../sites/TimeZoneField';
import { WaysOut } from './WaysOut';

export function OrganizationSetup({ onBack }: { onBack?: () => void }) {
  const t = useTexts('organizations');
  const save = useSave('createOrganization', 'editOrganization');
  const form = useSubmitForm({
    schema: organizationEndpoints.createOrganization.input,
    defaults: { timezone: useDevice().region().timeZone, currency: 'USD' },
    onSubmit: save,
  });
  const currency = useWatch({ control: form.control, name: 'currency' }) ?? '';
  return (
    <Cover title={t('setup.title')} prompt={t('setup.prompt')}>
      <FormCard>
        <TextField form={form} name="name" label={t('name')} />
        <TimeZoneField form={form} name="timezone" />
        <TextField
          form={form}
          name="currency"
          kind="code"
          autoCapitalize="characters"
          label={t('currency')}
        />
        <NumberField
          form={form}
          name="labour_rate"
          kind="decimal"
          unit={`${currency.toUpperCase()}/h`}
          label={t('labourRate')}
          hint={t('labourRate.hint')}
          optional
        />
        <SubmitButton form={form} label={t('setup.create')} icon={ArrowRight} />
      </FormCard>
      {onBack && <Button variant="link" label={t('setup.back')} onPress={onBack} />}
      <WaysOut />
    </Cover>
  );
}
