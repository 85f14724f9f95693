import { MAX_STEPS, type Step, type StepInput } from '@keyround/core/workOrders/checklist';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldNote } from '../../../components/form/Field';
import { useField, type FieldProps } from '../../../components/form/useField';
import { RoundButton } from '../../../components/RoundButton';
import { Row } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/useTexts';
import { height } from '../../../theme/measures';
import { joinMeta } from '../../../utils/joinMeta';
import { StepSheet } from './StepSheet';
import { useLimitsText } from './useLimitsText';

type Props<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

/** The card in which an order's or a plan's steps are written. */
export function ChecklistField<Values extends FieldValues>({ form, name }: Props<Values>) {
  const t = useTexts('checklists');
  const limitsText = useLimitsText();
  const { value, onChange, error } = useField(form, name);
  const steps = (value ?? []) as (StepInput & Pick<Step, 'answer'>)[];
  const [edited, setEdited] = useState<number>();
  const splice = (index: number, removed: number, ...added: (StepInput | undefined)[]) =>
    onChange([...steps.slice(0, index), ...added, ...steps.slice(index + removed)]);

  return (
    <Card
      title={t('checklist')}
      action={steps.length < MAX_STEPS && { label: t('step.add'), onPress: () => setEdited(steps.length) }}
    >
      {steps.map((step, index) => (
        <Row key={index} gap="none">
          <Tappable disabled={Boolean(step.answer)} onPress={() => setEdited(index)} style={styles.step}>
            <Text variant="row">{step.label}</Text>
            <Text variant="meta">
              {joinMeta([
                t(`step.kind.${step.kind}`),
                limitsText(step),
                step.required && t('step.required'),
                step.answer && t('step.answered'),
              ])}
            </Text>
          </Tappable>
          {index > 0 && (
            <RoundButton
              icon={ArrowUp}
              variant="bare"
              label={t('step.moveUp', { step: step.label })}
              onPress={() => splice(index - 1, 2, step, steps[index - 1])}
            />
          )}
          <RoundButton
            icon={Trash}
            variant="bare"
            label={t('step.remove', { step: step.label })}
            disabled={Boolean(step.answer)}
            onPress={() => splice(index, 1)}
          />
        </Row>
      ))}
      <FieldNote error={error} hint={steps.length === 0 ? t('checklist.hint') : undefined} />
      {edited !== undefined && (
        <StepSheet
          step={steps[edited]}
          onSave={(step) => splice(edited, 1, step)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, minHeight: height.touch, justifyContent: 'center' },
});
