import { checkpointEndpoints, type Checkpoint } from '@keyround/core/checkpoints/contract';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useFreshRead } from '../../services/useRead';
import { useSave } from '../../services/useWrite';
import { PlaceField } from '../sites/PlaceField';
import { SiteField } from '../sites/SiteField';
import { LabelFields } from '../tags/LabelFields';

const schema = checkpointEndpoints.createCheckpoint.input;

export function NewCheckpointScreen() {
  const [{ site_id }] = useParams<'NewCheckpoint'>();
  return <CheckpointEditor siteId={site_id} />;
}

export function CheckpointEditorScreen() {
  const t = useTexts('checkpoints');
  const [{ id }] = useParams<'CheckpointEditor'>();
  const checkpoint = useFreshRead('getCheckpoint', { id });
  if (checkpoint.data) return <CheckpointEditor checkpoint={checkpoint.data} />;
  return (
    <Screen title={t('edit')}>
      <NotLoaded query={checkpoint} />
    </Screen>
  );
}

function CheckpointEditor({ checkpoint, siteId }: { checkpoint?: Checkpoint; siteId?: string }) {
  const t = useTexts('checkpoints');
  const common = useTexts('common');
  const sites = useSites();
  const save = useSave('createCheckpoint', 'editCheckpoint', checkpoint?.id);
  const form = useSubmitForm({
    schema,
    defaults: checkpoint ?? { site_id: siteId ?? sites.current?.id },
    async onSubmit(values) {
      await save(values);
      toast.success(t('saved'));
      goBack();
    },
  });
  const site = sites.byId(useWatch({ control: form.control, name: 'site_id' }));

  return (
    <FormScreen form={form} title={t(checkpoint ? 'edit' : 'new')} submitLabel={t('save')}>
      <FormCard>
        <TextField form={form} name="name" label={common('name')} />
        <SiteField form={form} name="site_id" disabled={checkpoint !== undefined} />
        <TextField
          form={form}
          name="instruction"
          kind="multiline"
          label={t('instruction')}
          placeholder={t('instruction.placeholder')}
          optional
        />
      </FormCard>
      <FormCard title={t('position')}>
        <Text variant="meta">{t('position.hint')}</Text>
        <PlaceField
          form={form}
          mapLabel={t('map.place')}
          draw={(point) => ({ fence: site, pins: point && [{ ...point, id: 'checkpoint', tone: 'good' }] })}
        />
      </FormCard>
      <LabelFields form={form} names={{ nfc: 'nfc_uid', qr: 'barcode' }} />
    </FormScreen>
  );
}
