import { alertWays, type AlertDetail, type AlertWay } from '@keyround/core/alerts/contract';
import { MINUTE_MS, msBetween } from '@keyround/core/values/time';
import { Card } from '../../components/Card';
import { Pill, type PillProps } from '../../components/Pill';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';

/** Who was reached, by which way, and how long after the server received the alert. */
export function ReachCard({ alert: { reaches, received_at } }: { alert: AlertDetail }) {
  const t = useTexts('alerts');
  const format = useFormat();
  const people = [...new Map(reaches.map(({ user_id, name }) => [user_id, name]))];

  function outcome(userId: string, way: AlertWay): PillProps {
    const tried = reaches.find((reach) => reach.user_id === userId && reach.way === way);
    const labelled = (result: string) => `${t(`way.${way}`)} · ${result}`;
    if (!tried) return { label: labelled(t('reach.no')) };
    if (!tried.reached_at) return { label: labelled(t('reach.failed')), tone: 'danger' };
    const ms = Math.max(1, msBetween(received_at, tried.reached_at));
    const span = ms < MINUTE_MS ? `${format.number(Math.ceil(ms / 100) / 10)} s` : format.duration(ms);
    return { label: labelled(span), tone: 'good' };
  }

  return (
    <Card title={t('reach.title')}>
      {people.map(([id, name]) => (
        <Stack key={id} gap="tight">
          <Text variant="value">{name}</Text>
          <Row gap="tight" wrap>
            {alertWays.map((way) => (
              <Pill key={way} {...outcome(id, way)} />
            ))}
          </Row>
        </Stack>
      ))}
      <Text variant="meta">{t(people.length > 0 ? 'reach.meaning' : 'reach.nobody')}</Text>
    </Card>
  );
}
