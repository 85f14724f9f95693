import { pmPlanEndpoints, type PmPlan } from '@keyround/core/pmPlans/contract';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { useState, type ComponentType } from 'react';
import { Banner } from '../../components/Banner';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { FormScreen } from '../../components/form/FormScreen';
import { useChangedFields } from '../../components/form/useChangedFields';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { Screen } from '../../components/screen/Screen';
import { NotLoaded } from '../../components/states/QueryState';
import { useDevice } from '../../domain/device';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { go, goBack, useParams } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useFreshRead } from '../../services/useRead';
import { useSiteToday } from '../../services/useSiteToday';
import { useAction, useSave, useWrite } from '../../services/useWrite';
import { ArchiveItem } from '../ArchiveItem';
import { PlanAssetsField } from './PlanAssetsField';
import { PlanFields } from './PlanFields';
import { whyIdle } from './whyIdle';

const schema = pmPlanEndpoints.applyPmPlan.input;

export const NewPlanScreen = () => <NewPlans />;
export const CopyPlanScreen = () => <WithPlan show={NewPlans} />;
export const PlanEditorScreen = () => <WithPlan show={PlanEditor} />;

function WithPlan({ show: Form }: { show: ComponentType<{ plan: PmPlan }> }) {
  const t = useTexts('pmPlans');
  const [{ id }] = useParams<'PmPlan'>();
  const plan = useFreshRead('getPmPlan', { id });
  if (plan.data) return <Form plan={plan.data} />;
  return (
    <Screen title={t('one')}>
      <NotLoaded query={plan} />
    </Screen>
  );
}

/** One form for any number of assets, blank or filled in from another plan. */
function NewPlans({ plan }: { plan?: PmPlan }) {
  const t = useTexts('pmPlans');
  const { newId } = useDevice();
  const { implied } = useSites();
  const write = useWrite();
  const [client_id] = useState(newId);
  const saveOne = useSave('createPmPlan', 'editPmPlan', undefined, client_id);
  const today = useSiteToday();
  const form = useSubmitForm({
    schema,
    defaults: {
      interval_count: 1,
      interval_unit: 'month',
      next_due: today,
      priority: 'medium',
      ...plan,
      active: true,
      asset_ids: [],
    },
    async onSubmit({ asset_ids, ...fields }) {
      const [asset_id, another] = asset_ids;
      if (asset_id && !another) await saveOne({ ...fields, asset_id });
      else await write('applyPmPlan', { ...fields, asset_ids, client_id });
      toast.success(t('saved', { count: asset_ids.length }));
      goBack();
    },
  });
  return (
    <FormScreen form={form} title={t(plan ? 'applyToOthers' : 'new')} submitLabel={t('save')}>
      <PlanFields form={form} siteId={implied?.id}>
        <PlanAssetsField form={form} siteId={implied?.id} />
      </PlanFields>
    </FormScreen>
  );
}

function PlanEditor({ plan }: { plan: PmPlan }) {
  const t = useTexts('pmPlans');
  const write = useWrite();
  const [opening] = useState({ ...plan, asset_ids: [plan.asset_id] });
  const changesIn = useChangedFields(opening);
  const { id, active, archived } = plan;
  const idle = whyIdle(plan);
  const form = useSubmitForm({
    schema,
    defaults: opening,
    async onSubmit(values) {
      await write('editPmPlan', { ...changesIn(values), id });
      toast.success(t('saved', { count: 1 }));
      goBack();
    },
  });
  const toggle = useAction(() => write('editPmPlan', { id, active: !active }));

  return (
    <FormScreen
      form={form}
      title={t('one')}
      subtitle={[plan.asset_code, plan.asset_name]}
      submitLabel={t('save')}
    >
      {idle && <Banner message={t(`${idle}.message`)} />}
      <Menu>
        {!archived && (
          <MenuItem
            icon={active ? Pause : Play}
            label={t(active ? 'pause' : 'resume')}
            tone="accent"
            disabled={toggle.busy}
            onPress={toggle.run}
          />
        )}
        <MenuItem
          icon={ClipboardText}
          label={t('itsOrders')}
          onPress={() => go('WorkOrders', { source_id: id })}
        />
        <MenuItem icon={Copy} label={t('applyToOthers')} onPress={() => go('CopyPmPlan', { id })} />
      </Menu>
      <PlanFields form={form} siteId={plan.site_id} />
      <Menu>
        <ArchiveItem
          texts="pmPlans"
          record={{ name: plan.task, archived }}
          save={(archived) => write('editPmPlan', { id, archived })}
        />
      </Menu>
    </FormScreen>
  );
}
