import type { Sent } from '@keyround/core/api/contract';
import { assetEndpoints, assetStatuses } from '@keyround/core/assets/contract';
import { holdsText } from '@keyround/core/values/searchText';
import { useWatch } from 'react-hook-form';
import { Chip } from '../../components/Chip';
import { ChipsField } from '../../components/form/ChipsField';
import { DateField } from '../../components/form/DateField';
import { FieldRow, FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm, type FormFor } from '../../components/form/useSubmitForm';
import { optionsOf } from '../../components/sheet/options';
import { Row, Stack } from '../../components/Stack';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useAssetCounts } from '../../services/assets';
import { useSites } from '../../services/sites';
import { useSave } from '../../services/useWrite';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { SiteField } from '../sites/SiteField';

type Props = {
  /** Of the asset to edit. */
  id?: string;
  title: string;
  subtitle: string;
  defaults: Partial<Sent<'createAsset'>>;
  onSaved: (id: string) => void;
};

const schema = assetEndpoints.createAsset.input;
const MAX_SUGGESTIONS = 8;

export function AssetForm({ id, defaults, onSaved, ...header }: Props) {
  const t = useTexts('assets');
  const common = useTexts('common');
  const { active } = useSites();
  const photos = usePhotoDraft();
  const save = useSave('createAsset', 'editAsset', id);
  const form = useSubmitForm({
    schema,
    defaults,
    async onSubmit(values) {
      const asset = await save(values);
      await photos.send('addAssetPhoto', asset.id);
      toast.success(t('saved'));
      onSaved(asset.id);
    },
  });

  return (
    <FormScreen
      {...header}
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      submitLabel={t('save')}
    >
      <FormCard>
        <TextField form={form} name="name" label={common('name')} />
        <TextField
          form={form}
          name="code"
          kind="code"
          autoCapitalize="characters"
          label={t('code')}
          hint={t('code.hint')}
        />
        {(active.length !== 1 || active[0]?.id !== defaults.site_id) && (
          <SiteField form={form} name="site_id" />
        )}
        <TextField
          form={form}
          name="location"
          label={t('location')}
          placeholder={t('location.example')}
          optional
        />
        <CategoryField form={form} />
        <ChipsField
          form={form}
          name="status"
          label={common('status')}
          hint={t('status.hint')}
          options={optionsOf(assetStatuses, (status) => t(`status.${status}`))}
        />
      </FormCard>
      <FormCard title={t('nameplate')}>
        <FieldRow>
          <TextField form={form} name="maker" label={t('maker')} optional />
          <TextField form={form} name="model" label={t('model')} optional />
        </FieldRow>
        <TextField form={form} name="serial" kind="code" label={t('serial')} optional />
        <FieldRow>
          <DateField form={form} name="install_date" label={t('installed')} optional />
          <DateField form={form} name="warranty_date" label={t('warranty')} optional />
        </FieldRow>
      </FormCard>
      {!id && (
        <FormCard>
          <PhotoField draft={photos} />
        </FormCard>
      )}
    </FormScreen>
  );
}

/** Free text, with the categories in use a tap away so that one doesn't gain several spellings. */
function CategoryField({ form }: { form: FormFor<typeof schema> }) {
  const t = useTexts('assets');
  const typed = useWatch({ control: form.control, name: 'category' }) ?? '';
  const suggestions = useAssetCounts()
    .categories.filter((category) => holdsText(category, typed))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <Stack gap="small">
      <TextField form={form} name="category" label={t('category')} optional />
      {suggestions.length > 0 && (
        <Row gap="small" wrap>
          {suggestions.map((category) => (
            <Chip
              key={category}
              label={category}
              selected={category === typed}
              inCard
              onPress={() =>
                form.setValue('category', category === typed ? '' : category, { shouldDirty: true })
              }
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
