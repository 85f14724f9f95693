import type { Evacuation } from '@keyround/core/rollCall/records';
import { msBetween, SECOND_MS } from '@keyround/core/values/time';
import { Card } from '../../components/Card';
import { Ring } from '../../components/charts/Ring';
import { Fact } from '../../components/detail/Fact';
import { Divider } from '../../components/Divider';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { joinMeta } from '../../utils/joinMeta';
import { tallyOf } from './people';
import { useResultFacts } from './useResultFacts';

type Props = { evacuation: Evacuation };

export function TallyCard({ evacuation }: Props) {
  const t = useTexts('rollCall');
  const facts = useResultFacts(evacuation);
  const { part, whole, missing } = tallyOf(evacuation);
  const tone = missing > 0 ? 'danger' : 'good';
  const allClear = t(whole > 0 ? 'allAccounted' : 'nobody');
  return (
    <Card>
      <Row gap="inset">
        <Ring share={whole && part / whole} tone="good" label={t('tally', { part, whole })}>
          <Text
            variant={whole < 100 ? 'cardTitle' : 'label'}
            color="text"
            allowFontScaling={false}
            evenDigits
          >
            {part}/{whole}
          </Text>
        </Ring>
        <Stack gap="tight" fill>
          <Text variant="cardTitle" color={whole > 0 ? tone : 'text'} heading={2} aria-live="polite">
            {missing > 0 ? t('missing', { count: missing }) : allClear}
          </Text>
          {!evacuation.ended_at && <Elapsed evacuation={evacuation} />}
          <Text variant="meta">{t('staffOnly')}</Text>
        </Stack>
      </Row>
      {evacuation.ended_at && (
        <>
          <Divider />
          {facts.map(([label, value]) => (
            <Fact key={label} label={label} value={value} />
          ))}
          {evacuation.note ? <Text>{evacuation.note}</Text> : null}
        </>
      )}
    </Card>
  );
}

function Elapsed({ evacuation: { started_at, started_by_name } }: Props) {
  const t = useTexts('rollCall');
  const elapsed = useFormat().stopwatch(msBetween(started_at, useNow(SECOND_MS)));
  return (
    <Text variant="value" evenDigits>
      {joinMeta([elapsed, `${t('startedBy')} ${started_by_name}`])}
    </Text>
  );
}
