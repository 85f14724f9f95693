import { incidentEndpoints } from '@keyround/core/incidents/contract';
import type { Priority } from '@keyround/core/workOrders/records';
import { titleAndBody } from '@keyround/core/workOrders/titleAndBody';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { useSubmitForm, type FormFor } from '../../../components/form/useSubmitForm';
import { Row, Stack } from '../../../components/Stack';
import { toast } from '../../../feedback/toast';
import { useTexts } from '../../../i18n/useTexts';
import { useRead } from '../../../services/useRead';
import { AssetField } from '../../assets/AssetField';
import { AssigneeField, PriorityField } from '../../workOrders/fields';

const schema = incidentEndpoints.orderIncidentRepair.input;
const SUGGESTED_TECHNICIANS = 4;

type Props = {
  /** The request or incident. */
  source: { site_id: string; description: string; asset_id: string | null; asset_name: string | null };
  priority: Priority;
  /** Resolves with the order's number. */
  create: (choices: z.output<typeof schema>) => Promise<number | undefined>;
  onClose: () => void;
};

export function NewOrderSheet({ source, priority, create, onClose }: Props) {
  const t = useTexts('requests');
  const { site_id, asset_id, asset_name } = source;
  const form = useSubmitForm({
    schema,
    defaults: { priority, asset_id },
    async onSubmit(choices) {
      toast.success(t('converted', { number: (await create(choices)) ?? '' }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('convert')}
      message={titleAndBody(source.description).title}
      submitLabel={t('convert')}
      onClose={onClose}
    >
      <Stack gap="small">
        <AssigneeField form={form} name="assignee_id" siteId={site_id} />
        <OneTapAssignees form={form} siteId={site_id} />
      </Stack>
      <PriorityField form={form} name="priority" />
      <DateField form={form} name="due_date" label={t('due')} optional />
      <AssetField
        form={form}
        name="asset_id"
        siteId={site_id}
        known={asset_id && asset_name ? [{ value: asset_id, label: asset_name }] : []}
        optional
      />
    </FormSheet>
  );
}

function OneTapAssignees({ form, siteId }: { form: FormFor<typeof schema>; siteId: string }) {
  const chosen = useWatch({ control: form.control, name: 'assignee_id' });
  const technicians = useRead('listUsers', {
    role: 'technician',
    site_id: siteId,
    active: true,
    limit: SUGGESTED_TECHNICIANS,
  });
  return (
    <Row gap="small" wrap>
      {technicians.data?.items.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === chosen}
          inCard
          onPress={() => form.setValue('assignee_id', id === chosen ? null : id, { shouldDirty: true })}
        />
      ))}
    </Row>
  );
}
