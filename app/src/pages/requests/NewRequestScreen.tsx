import type { Reply } from '@keyround/core/api/contract';
import { requestEndpoints } from '@keyround/core/requests/contract';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { goInstead } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { useSave } from '../../services/useWrite';
import { useCan } from '../../session/useSession';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { SiteField } from '../sites/SiteField';
import { PersonField } from '../users/PersonPickers';
import { DutyPhone } from './DutyPhone';
import { CategoryField, DescriptionField, LocationField } from './ProblemFields';

type Props = {
  /** The poster or label that led here. */
  scanned?: Reply<'getOwnPlace'> & { code: string };
};

export function NewRequestScreen({ scanned }: Props) {
  const t = useTexts('requests');
  const categories = useRead('getRequestCategories', {});
  const { loaded } = useSites();
  if (categories.data && loaded) return <RequestForm scanned={scanned} categories={categories.data.names} />;
  return (
    <Screen title={t('new')}>
      <NotLoaded query={categories} />
    </Screen>
  );
}

function RequestForm({ scanned, categories }: Props & { categories: string[] }) {
  const t = useTexts('requests');
  const common = useTexts('common');
  const { active, current, nameOf } = useSites();
  const byPhone = useCan('requests.triage');
  const photos = usePhotoDraft();
  const save = useSave('submitRequest', 'editRequest');
  const form = useSubmitForm({
    schema: requestEndpoints.submitRequest.input,
    defaults: {
      site_id: scanned?.site_id ?? current?.id,
      urgent: false,
      ...(scanned?.kind === 'asset' && { label: scanned.code, location: scanned.name }),
    },
    async onSubmit(values) {
      const { id } = await save(
        values.requester_id ? { ...values, contact_name: '', contact_phone: '' } : values,
      );
      await photos.send('addRequestPhoto', id);
      goInstead('Request', { id });
    },
  });
  const [siteId, urgent, requesterId] = useWatch({
    control: form.control,
    name: ['site_id', 'urgent', 'requester_id'],
  });

  return (
    <FormScreen
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t(byPhone ? 'enter' : 'new')}
      subtitle={byPhone ? t('enter.prompt') : nameOf(siteId)}
      submitLabel={t(byPhone ? 'enter.save' : 'send')}
      submitIcon={Send2}
    >
      <FormCard>
        {active.length > 1 && !scanned && <SiteField form={form} name="site_id" />}
        <CategoryField form={form} name="category" categories={categories} />
        <DescriptionField form={form} name="description" />
        <LocationField form={form} name="location" />
      </FormCard>
      <FormCard>
        <SwitchField form={form} name="urgent" label={t('urgent.switch')} hint={t('urgent.hint')} />
        {urgent && !byPhone && <DutyPhone siteId={siteId} />}
      </FormCard>
      {byPhone && (
        <FormCard title={t('caller')}>
          <PersonField
            form={form}
            name="requester_id"
            label={common('role.occupant')}
            hint={t('caller.hint')}
            placeholder={t('caller.noAccount')}
            roles={['occupant']}
            siteId={siteId ?? undefined}
            optional
          />
          {!requesterId && <TextField form={form} name="contact_name" label={common('name')} optional />}
          {!requesterId && (
            <TextField
              form={form}
              name="contact_phone"
              kind="phone"
              autoComplete="off"
              label={common('phone')}
              optional
            />
          )}
        </FormCard>
      )}
      <FormCard>
        <PhotoField draft={photos} />
      </FormCard>
    </FormScreen>
  );
}
