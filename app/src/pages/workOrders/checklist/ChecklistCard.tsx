import { MAX_LINE_CHARS } from '@keyround/core/api/inputs';
import type { Step } from '@keyround/core/workOrders/checklist';
import type { WorkOrder } from '@keyround/core/workOrders/records';
import { isClosed } from '@keyround/core/workOrders/transitions';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Pill } from '../../../components/Pill';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../i18n/useFormat';
import { useTexts } from '../../../i18n/useTexts';
import { go } from '../../../routes/navigate';
import { useProgress } from '../../../services/workOrders';
import { joinMeta } from '../../../utils/joinMeta';
import { StepRow } from './StepRow';
import { useLimitsText } from './useLimitsText';

export function ChecklistCard({ order }: { order: WorkOrder }) {
  const t = useTexts('checklists');
  const common = useTexts('common');
  const format = useFormat();
  const limitsText = useLimitsText();
  const progress = useProgress();
  const { id, checklist } = order;
  const answered = checklist.filter(({ answer }) => answer).length;

  function followUp(step: Step) {
    if (step.follow_up_id) return go('WorkOrder', { id: step.follow_up_id });
    const reading = step.answer?.value && `${format.number(step.answer.value)} ${step.unit}`;
    go('NewWorkOrder', {
      site_id: order.site_id,
      asset_id: order.asset_id ?? undefined,
      asset_name: order.asset_name ?? undefined,
      follows_id: id,
      follows_step: step.key,
      title: t('followUp.title', { step: step.label }).slice(0, MAX_LINE_CHARS),
      description: joinMeta([t('followUp.foundIn', { title: order.title }), reading, limitsText(step)]),
    });
  }

  return (
    <Card>
      <Row>
        <Text variant="strong" heading={2} fill>
          {t('checklist')}
        </Text>
        <Pill
          label={common('partOfWhole', { part: answered, whole: checklist.length })}
          tone={answered === checklist.length ? 'good' : 'neutral'}
        />
      </Row>
      <Stack gap="tight">
        {checklist.map((step) => (
          <Stack key={step.key} gap="tight">
            <Divider />
            <StepRow
              step={step}
              locked={isClosed(order.status)}
              onAnswer={(answer) => progress('answerStep', { ...answer, id, step: step.key })}
            />
            {step.answer?.result === 'fail' && (
              <Banner
                tone={step.follow_up_id ? 'neutral' : 'warning'}
                message={t(
                  step.follow_up_id
                    ? 'followUp.made'
                    : `followUp.needed.${step.kind === 'reading' ? 'reading' : 'check'}`,
                )}
                action={{
                  label: t(step.follow_up_id ? 'followUp.open' : 'followUp.create'),
                  onPress: () => followUp(step),
                }}
              />
            )}
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
