import type { Received, Sent } from '@keyround/core/api/contract';
import { workOrderEndpoints } from '@keyround/core/workOrders/contract';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField, TimeField } from '../../components/form/DateField';
import { FormCard } from '../../components/form/FormCard';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { AssetField } from '../assets/AssetField';
import { PhotoField } from '../photos/PhotoField';
import type { PickedPhotos } from '../photos/usePhotoDraft';
import { SiteField } from '../sites/SiteField';
import { ChecklistField } from './checklist/ChecklistField';
import { AssigneeField, PriorityField } from './fields';

type Props = {
  title: string;
  order?: WorkOrder;
  defaults: Partial<Sent<'createWorkOrder'>>;
  /** Of the asset in `defaults`. */
  assetName?: string | null;
  photos?: PickedPhotos;
  onSubmit: (values: Received<'createWorkOrder'>) => Promise<void>;
};

export function OrderForm({ title, order, defaults, assetName, photos, onSubmit }: Props) {
  const t = useTexts('workOrders');
  const sites = useSites();
  const manages = useCan('work_orders.manage');
  const form = useSubmitForm({ schema: workOrderEndpoints.createWorkOrder.input, defaults, onSubmit });
  const { control, subscribe, setValue } = form;
  const [site, assetId, priority] = useWatch({ control, name: ['site_id', 'asset_id', 'priority'] });
  const siteId = site ?? undefined;
  useEffect(
    () =>
      subscribe({
        name: 'site_id',
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setValue('asset_id', null),
      }),
    [subscribe, setValue],
  );

  return (
    <FormScreen
      form={{ ...form, unsaved: form.unsaved || Boolean(photos?.unsaved) }}
      title={title}
      subtitle={sites.nameOf(siteId)}
      submitLabel={t(order ? 'save' : 'create')}
    >
      <FormCard>
        <TextField form={form} name="title" label={t('field.title')} placeholder={t('field.title.example')} />
        <TextField form={form} name="description" kind="multiline" label={t('field.description')} optional />
        {!order && !defaults.asset_id && sites.active.length > 1 && <SiteField form={form} name="site_id" />}
        <AssetField
          form={form}
          name="asset_id"
          known={defaults.asset_id && assetName ? [{ value: defaults.asset_id, label: assetName }] : []}
          siteId={siteId}
          optional={manages || Boolean(defaults.follows_id)}
        />
        <PriorityField
          form={form}
          name="priority"
          hint={assetId && priority === 'urgent' ? t('urgent.hint') : undefined}
        />
      </FormCard>
      {manages && (
        <FormCard title={t('whoAndWhen')}>
          <AssigneeField form={form} name="assignee_id" siteId={siteId} optional={!order?.assignee_id} />
          <DateField form={form} name="due_date" label={t('dueDate')} optional />
          <TimeField form={form} name="due_time" label={t('dueTime')} hint={t('dueTime.hint')} optional />
        </FormCard>
      )}
      {manages && <ChecklistField form={form} name="checklist" />}
      {photos && (
        <FormCard>
          <PhotoField draft={photos} />
        </FormCard>
      )}
    </FormScreen>
  );
}
