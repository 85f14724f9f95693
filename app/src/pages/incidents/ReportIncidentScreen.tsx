import { incidentForm } from '@keyround/core/incidents/contract';
import { incidentCategories, isSerious, severities } from '@keyround/core/incidents/rules';
import { useIsFocused } from '@react-navigation/native';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../components/form/ChipsField';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { TilesField } from '../../components/form/TilesField';
import { useSubmitForm, type FormFor } from '../../components/form/useSubmitForm';
import { Icon } from '../../components/Icon';
import { optionsOf } from '../../components/sheet/options';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useKept, useQueue } from '../../outbox/useOutbox';
import { goBack, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { AssetField } from '../assets/AssetField';
import { useReportingSite } from '../attendance/useDutySite';
import { PhotoField } from '../photos/PhotoField';
import { usePhotoDraft } from '../photos/usePhotoDraft';
import { SiteField } from '../sites/SiteField';
import { KnownFaults, useFaultsAt } from './faults/KnownFaults';
import { categoryIcons } from './useIncidentWords';

export function ReportIncidentScreen() {
  const t = useTexts('incidents');
  const format = useFormat();
  const { newId, vibrate } = useDevice();
  const { active } = useSites();
  const here = useReportingSite();
  const [{ run_id, asset_name, ...given }] = useParams<'ReportIncident'>();
  const position = useLivePosition({ enabled: useIsFocused() });
  const photos = usePhotoDraft();
  const queue = useQueue();
  const [clientId] = useState(newId);
  // Once the report is on disk it stands as written, and trying again is only for its photos.
  const [stored, setStored] = useState(false);

  const form = useSubmitForm({
    schema: incidentForm,
    defaults: { ...given, site_id: given.site_id ?? here?.id, severity: 'medium' },
    async onSubmit(report) {
      const { lat, lng, accuracy_m, mocked } = position.fix ?? {};
      if (!stored)
        await queue('reportIncident', {
          ...report,
          client_id: clientId,
          run_id,
          lat,
          lng,
          accuracy_m,
          mocked,
        });
      setStored(true);
      await photos.queue('addIncidentPhoto', clientId);
      vibrate('success');
      toast.success(t('saved'));
      goBack();
    },
  });
  const [siteId, category, severity, checkpointId] = useWatch({
    control: form.control,
    name: ['site_id', 'category', 'severity', 'checkpoint_id'],
  });
  const known = useFaultsAt(checkpointId).filter(({ id }) => id !== clientId);

  return (
    <FormScreen
      form={{ ...form, unsaved: form.unsaved || photos.unsaved }}
      title={t('report')}
      subtitle={active.find(({ id }) => id === siteId)?.name}
      submitLabel={t('send')}
      submitIcon={Send2}
    >
      <KnownFaults faults={known} />
      <FormCard>
        <TilesField
          form={form}
          name="category"
          label={t('category')}
          hint={category ? t(`hint.${category}`) : undefined}
          options={incidentCategories.map((value) => ({
            value,
            label: t(`category.${value}`),
            icon: categoryIcons[value],
          }))}
        />
        <ChipsField
          form={form}
          name="severity"
          label={t('severity')}
          hint={severity && isSerious(severity) ? t('hint.serious') : undefined}
          options={optionsOf(severities, (value) => t(`severity.${value}`))}
          disabled={stored}
        />
        <TextField
          form={form}
          name="description"
          kind="multiline"
          label={t('description')}
          disabled={stored}
        />
        <PhotoField draft={photos} />
      </FormCard>
      <FormCard title={t('where')}>
        {active.length > 1 && !given.site_id && <SiteField form={form} name="site_id" />}
        {run_id && <CheckpointField form={form} runId={run_id} />}
        <TextField
          form={form}
          name="location"
          label={t('location')}
          placeholder={t('location.example')}
          optional
        />
        <AssetField
          form={form}
          name="asset_id"
          siteId={siteId}
          known={given.asset_id && asset_name ? [{ value: given.asset_id, label: asset_name }] : []}
          optional
        />
        <Row gap="small">
          <Icon icon={position.fix ? Gps : GpsSlash} color={position.fix ? 'good' : 'secondary'} size={18} />
          <Text variant="meta" fill>
            {position.fix
              ? t('position.found', { accuracy: format.metres(position.fix.accuracy_m) })
              : t(position.state === 'waiting' ? 'position.waiting' : 'position.off')}
          </Text>
        </Row>
      </FormCard>
    </FormScreen>
  );
}

function CheckpointField({ form, runId }: { form: FormFor<typeof incidentForm>; runId: string }) {
  const t = useTexts('incidents');
  const run = useKept('getMyPatrols').data?.runs.find(
    ({ id, client_id }) => id === runId || client_id === runId,
  );
  const options = run?.route.checkpoints.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  return <SelectField form={form} name="checkpoint_id" label={t('checkpoint')} options={options} optional />;
}
