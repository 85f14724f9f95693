import type { Reply } from '@keyround/core/api/contract';
import { posterEndpoints } from '@keyround/core/requests/posterContract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { SummaryCard } from '../../../components/detail/SummaryCard';
import { FormCard } from '../../../components/form/FormCard';
import { FormScreen } from '../../../components/form/FormScreen';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useDevice } from '../../../domain/device';
import { useTexts } from '../../../i18n/useTexts';
import { useLater } from '../../../routes/later';
import { goInstead } from '../../../routes/navigate';
import { usePublicApi } from '../../../session/useSession';
import { usePickedPhotos } from '../../photos/usePhotoDraft';
import { CategoryField, DescriptionField, LocationField } from '../ProblemFields';

export function PublicRequestForm({ code, place }: { code: string; place: Reply<'getPublicPlace'> }) {
  const t = useTexts('requests');
  const api = usePublicApi();
  const device = useDevice();
  const { PhotoField } = useLater();
  const photos = usePickedPhotos();
  const [clientId] = useState(device.newId);
  const isAsset = place.kind === 'asset';
  const form = useSubmitForm({
    schema: posterEndpoints.submitPublicRequest.input,
    defaults: { location: isAsset ? place.name : '', urgent: false },
    async onSubmit(values) {
      const { token } = await api.call('submitPublicRequest', { ...values, code, client_id: clientId });
      await photos.saveEach(async ({ id, uri }) =>
        api.call(
          'addPublicRequestPhoto',
          { token, client_id: id },
          { file: await device.photos.asPart(uri) },
        ),
      );
      goInstead('PrivateLink', { token });
    },
  });
  const urgent = useWatch({ control: form.control, name: 'urgent' });

  return (
    <FormScreen
      home
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t('poster.headline')}
      subtitle={t('public.prompt')}
      submitLabel={t('send')}
      submitIcon={Send2}
    >
      <SummaryCard
        tile
        icon={isAsset ? Box : Buildings}
        kicker={t(`public.${place.kind}`)}
        title={place.name}
      />
      <FormCard>
        <CategoryField form={form} name="category" categories={place.categories} />
        <DescriptionField form={form} name="description" />
        {!isAsset && <LocationField form={form} name="location" />}
        {PhotoField && <PhotoField draft={photos} />}
        <SwitchField form={form} name="urgent" label={t('urgent.switch')} hint={t('urgent.hint')} />
        {urgent && <Banner message={t('urgent.danger')} />}
      </FormCard>
      <FormCard title={t('public.contact')}>
        <TextField form={form} name="contact_name" label={t('public.name')} autoComplete="name" optional />
        <TextField form={form} name="contact_phone" kind="phone" label={t('public.phone')} optional />
      </FormCard>
    </FormScreen>
  );
}
