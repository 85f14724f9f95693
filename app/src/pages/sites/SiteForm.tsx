import { MAX_RADIUS_M, MIN_RADIUS_M, siteEndpoints, type Site } from '@keyround/core/sites/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useSave } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { PlaceField } from './PlaceField';
import { TimeZoneField } from './TimeZoneField';

type Props = { title: string; subtitle?: string; site?: Site; onSaved?: () => void; children?: ReactNode };

const USUAL_RADIUS_M = 100;

export function SiteForm({ site, onSaved, children, ...header }: Props) {
  const t = useTexts('sites');
  const common = useTexts('common');
  const { timezone } = useMember().organization;
  const save = useSave('createSite', 'editSite', site?.id);
  const form = useSubmitForm({
    schema: siteEndpoints.createSite.input,
    defaults: site ?? { radius_m: USUAL_RADIUS_M, timezone },
    async onSubmit(values) {
      await save(values);
      toast.success(t('saved'));
      onSaved?.();
    },
  });
  const radius = useWatch({ control: form.control, name: 'radius_m' });

  return (
    <FormScreen {...header} form={form} submitLabel={t('save')}>
      <FormCard>
        <TextField form={form} name="name" label={common('name')} />
      </FormCard>
      <FormCard title={t('geofence')}>
        <PlaceField
          form={form}
          mapLabel={t('map')}
          draw={(centre) => ({
            fence: centre && { ...centre, radius_m: Math.min(radius || MIN_RADIUS_M, MAX_RADIUS_M) },
          })}
        />
        <NumberField
          form={form}
          name="radius_m"
          label={t('radius')}
          unit="m"
          hint={t('radius.hint', { min: MIN_RADIUS_M, max: MAX_RADIUS_M })}
        />
        <SwitchField form={form} name="selfie_required" label={t('selfieRequired')} />
      </FormCard>
      <FormCard title={t('details')}>
        <TimeZoneField form={form} name="timezone" />
        <TextField form={form} name="address_note" label={t('addressNote')} optional />
        <TextField
          form={form}
          name="duty_phone"
          kind="phone"
          label={t('dutyPhone')}
          hint={t('dutyPhone.hint')}
          optional
        />
      </FormCard>
      {children}
    </FormScreen>
  );
}
