import { Problem } from '@keyround/core/problems/problem';
import { negated } from '@keyround/core/values/decimals';
import { workOrderEndpoints } from '@keyround/core/workOrders/contract';
import { hoursAfter } from '@keyround/core/workOrders/cost';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { HOUR_MS } from '@keyround/core/values/time';
import { useState } from 'react';
import { z } from 'zod';
import { Chip } from '../../../components/Chip';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { useChangedFields } from '../../../components/form/useChangedFields';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Row } from '../../../components/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useWrite } from '../../../services/useWrite';
import { useProgress } from '../../../services/workOrders';
import { useMember } from '../../../session/useSession';
import { CorrectionReason } from './CorrectionReason';

type Props = { order: WorkOrder; onClose: () => void };

const USUAL_HOURS = [0.25, 0.5, 1, 2];

const { labour_hours, labour_rate, reason } = workOrderEndpoints.editWorkOrder.input.shape;
const correction = z.object({ labour_hours, labour_rate, reason });

export function AddHoursSheet({ order, onClose }: Props) {
  const t = useTexts('workOrders');
  const format = useFormat();
  const progress = useProgress();
  const form = useSubmitForm({
    schema: workOrderEndpoints.logHours.input,
    defaults: {},
    onSubmit: (entry) => progress('logHours', { ...entry, id: order.id }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t('addHours')} onClose={onClose}>
      <NumberField form={form} name="hours" kind="decimal" label={t('hoursSpent')} unit="h" />
      <Row gap="small" wrap>
        {USUAL_HOURS.map((hours) => (
          <Chip
            key={hours}
            label={format.duration(hours * HOUR_MS)}
            inCard
            onPress={() => form.setValue('hours', String(hours), { shouldValidate: true })}
          />
        ))}
      </Row>
      <CorrectionReason form={form} name="reason" order={order} />
    </FormSheet>
  );
}

/** For a technician, who can't set the total: with no signal it may not be the server's. */
export function TakeHoursOffSheet({ order, onClose }: Props) {
  const t = useTexts('workOrders');
  const progress = useProgress();
  const form = useSubmitForm({
    schema: workOrderEndpoints.logHours.input,
    defaults: {},
    async onSubmit(entry) {
      const hours = Number(entry.hours) < 0 ? entry.hours : negated(entry.hours);
      const left = hoursAfter(order.labour_hours, hours);
      if (left instanceof Problem) throw left;
      await progress('logHours', { id: order.id, hours });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('takeHoursOff')} message={t('takeHoursOff.about')} onClose={onClose}>
      <NumberField form={form} name="hours" kind="decimal" label={t('hoursTooMany')} unit="h" />
    </FormSheet>
  );
}

export function CorrectLabourSheet({ order, onClose }: Props) {
  const t = useTexts('workOrders');
  const { currency } = useMember().organization;
  const write = useWrite();
  const [opening] = useState({ labour_hours: order.labour_hours, labour_rate: order.labour_rate });
  const changesIn = useChangedFields(opening);
  const form = useSubmitForm({
    schema: correction,
    defaults: opening,
    async onSubmit(values) {
      // What is untouched must neither undo hours that were logged meanwhile, nor fix a rate before there are any.
      await write('editWorkOrder', { ...changesIn(values), id: order.id });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('correctLabour')} onClose={onClose}>
      <NumberField form={form} name="labour_hours" kind="decimal" label={t('totalHours')} unit="h" />
      <NumberField form={form} name="labour_rate" kind="decimal" label={t('rate')} unit={`${currency}/h`} />
      <CorrectionReason form={form} name="reason" order={order} />
    </FormSheet>
  );
}
