import { readingValue, type Step } from '@keyround/core/workOrders/checklist';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { CheckRow } from '../../../components/CheckRow';
import { Chip } from '../../../components/Chip';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { useAction } from '../../../services/useWrite';
import { height, space } from '../../../theme/measures';
import { joinMeta } from '../../../utils/joinMeta';
import { useLimitsText } from './useLimitsText';

type Answer = Partial<Pick<NonNullable<Step['answer']>, 'result' | 'value'>>;
type Props = { step: Step; onAnswer: (answer: Answer) => Promise<unknown> };

const verdictIcons = { pass: TickCircle, fail: CloseCircle };
const reading = z.object({ value: readingValue });

export function StepRow({ step, locked, onAnswer }: Props & { locked: boolean }) {
  const t = useTexts('checklists');
  const format = useFormat();
  const meta = joinMeta([step.required && t('step.required'), useLimitsText()(step)]);
  const { run } = useAction(onAnswer);
  const [asking, setAsking] = useState(false);
  const { label, answer } = step;
  const value = answer?.value && `${format.number(answer.value)} ${step.unit}`.trim();

  const beside = (control: ReactNode) => (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {meta ? <Text variant="meta">{meta}</Text> : null}
      </View>
      {control}
    </View>
  );

  if (locked) {
    const tone = answer && (answer.result === 'fail' ? 'danger' : 'good');
    return beside(<Pill label={value ?? t(`result.${answer?.result ?? 'none'}`)} tone={tone} />);
  }
  if (step.kind === 'tick') {
    return (
      <CheckRow
        role="checkbox"
        label={label}
        meta={meta}
        checked={Boolean(answer)}
        onPress={() => run(answer ? {} : { result: 'done' })}
      />
    );
  }
  if (step.kind === 'reading') {
    const caption = value ?? t('step.enter');
    return beside(
      <>
        <Chip
          label={caption}
          aria-label={`${label}: ${caption}`}
          selected={answer && true}
          inCard
          onPress={() => setAsking(true)}
        />
        {asking && <ReadingSheet step={step} onAnswer={onAnswer} onClose={() => setAsking(false)} />}
      </>,
    );
  }
  return beside(
    <View role="radiogroup" aria-label={label}>
      <Row gap="small">
        {(['pass', 'fail'] as const).map((result) => (
          <Chip
            key={result}
            role="radio"
            label={t(`result.${result}`)}
            icon={verdictIcons[result]}
            selected={answer?.result === result}
            inCard
            onPress={() => run(answer?.result === result ? {} : { result })}
          />
        ))}
      </Row>
    </View>,
  );
}

function ReadingSheet({ step, onAnswer, onClose }: Props & { onClose: () => void }) {
  const t = useTexts('checklists');
  const limits = useLimitsText()(step);
  const form = useSubmitForm({
    schema: reading,
    defaults: { value: step.answer?.value },
    onSubmit: (answer) => onAnswer(answer).then(onClose),
  });
  return (
    <FormSheet form={form} title={step.label} onClose={onClose}>
      <NumberField
        form={form}
        name="value"
        kind="decimal"
        signed
        label={t('step.kind.reading')}
        unit={step.unit}
        hint={limits}
        autoFocus
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: height.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.small,
    paddingVertical: space.tight,
  },
  words: { flexGrow: 1, flexBasis: 120 },
});
