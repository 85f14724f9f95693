import { everyWeekday, patrolRouteEndpoints, type PatrolRoute } from '@keyround/core/patrolRoutes/contract';
import { useWatch } from 'react-hook-form';
import { FieldRow, FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm, type FormFor } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { Text } from '../../components/Text';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { goBack, goInstead, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useFreshRead } from '../../services/useRead';
import { useSave } from '../../services/useWrite';
import { SiteField } from '../sites/SiteField';
import { ScheduleFields } from './ScheduleFields';
import { StopsField } from './StopsField';

const schema = patrolRouteEndpoints.createRoute.input;
export type RouteForm = FormFor<typeof schema>;

const usual = {
  checkpoint_ids: [],
  strict_order: false,
  expected_min: 30,
  tolerance_min: 5,
  times: [],
  weekdays: everyWeekday,
};

export function NewRouteScreen() {
  return <RouteEditor />;
}

export function RouteEditorScreen() {
  const t = useTexts('patrolRoutes');
  const [{ id }] = useParams<'RouteEditor'>();
  const route = useFreshRead('getRoute', { id });
  if (route.data) return <RouteEditor route={route.data} />;
  return (
    <Screen title={t('edit')}>
      <NotLoaded query={route} />
    </Screen>
  );
}

function RouteEditor({ route }: { route?: PatrolRoute }) {
  const t = useTexts('patrolRoutes');
  const common = useTexts('common');
  const sites = useSites();
  const save = useSave('createRoute', 'editRoute', route?.id);
  const form = useSubmitForm({
    schema,
    defaults: route ?? { ...usual, site_id: sites.current?.id },
    async onSubmit(values) {
      const { id } = await save(values);
      toast.success(t('saved'));
      if (route) goBack();
      else goInstead('Route', { id });
    },
  });
  const hasStops = Boolean(useWatch({ control: form.control, name: 'checkpoint_ids' })?.length);

  return (
    <FormScreen form={form} title={t(route ? 'edit' : 'new')} submitLabel={t('save')}>
      <FormCard>
        <TextField form={form} name="name" label={common('name')} />
        <SiteField form={form} name="site_id" disabled={route !== undefined || hasStops} />
      </FormCard>
      <FormCard title={t('checkpoints')}>
        <StopsField form={form} known={route?.checkpoints ?? []} />
        <SwitchField form={form} name="strict_order" label={t('strict')} hint={t('strict.hint')} />
      </FormCard>
      <FormCard title={t('duration')}>
        <FieldRow>
          <NumberField form={form} name="expected_min" label={t('expected')} unit="min" />
          <NumberField form={form} name="tolerance_min" label={t('tolerance')} unit="min" />
        </FieldRow>
        <Text variant="meta">{t('duration.hint')}</Text>
      </FormCard>
      <FormCard title={t('schedule')}>
        <ScheduleFields form={form} />
      </FormCard>
    </FormScreen>
  );
}
