import {
  stepInput,
  stepKinds,
  withoutStrayLimits,
  type StepInput,
} from '@keyround/core/workOrders/checklist';
import { useWatch } from 'react-hook-form';
import { ChipsField } from '../../../components/form/ChipsField';
import { FieldRow } from '../../../components/form/FormCard';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { SwitchField } from '../../../components/form/SwitchField';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { useTexts } from '../../../i18n/useTexts';

type Props = { step?: StepInput; onSave: (step: StepInput) => void; onClose: () => void };

export function StepSheet({ step, onSave, onClose }: Props) {
  const t = useTexts('checklists');
  const form = useSubmitForm({
    schema: stepInput,
    defaults: step ?? { kind: 'tick', required: true },
    onSubmit(saved) {
      onSave(withoutStrayLimits(saved));
      onClose();
    },
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormSheet form={form} title={t(step ? 'step.edit' : 'step.add')} onClose={onClose}>
      <TextField form={form} name="label" label={t('step.label')} autoFocus={!step} />
      <ChipsField
        form={form}
        name="kind"
        label={t('step.kind')}
        options={stepKinds.map((value) => ({ value, label: t(`step.kind.${value}`) }))}
      />
      {kind === 'reading' && (
        <>
          <FieldRow>
            <NumberField form={form} name="min" kind="decimal" signed label={t('step.min')} optional />
            <NumberField form={form} name="max" kind="decimal" signed label={t('step.max')} optional />
          </FieldRow>
          <TextField
            form={form}
            name="unit"
            kind="code"
            label={t('step.unit')}
            placeholder="bar, °C, V"
            optional
          />
        </>
      )}
      <SwitchField form={form} name="required" label={t('step.required')} hint={t('step.required.hint')} />
    </FormSheet>
  );
}
