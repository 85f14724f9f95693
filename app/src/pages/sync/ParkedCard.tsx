import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../feedback/toast';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { kindOf } from '../../outbox/offlineFeatures';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { heldUpBy } from '../../outbox/sendingOrder';
import { useOutboxItems } from '../../outbox/useOutbox';
import { useAction } from '../../services/useWrite';
import { useSession } from '../../session/useSession';
import { useDiscard } from './useDiscard';

type Props = { item: OutboxItem; onOpen: () => void };

/** A record that the server refused: why, and the ways out. */
export function ParkedCard({ item, onOpen }: Props) {
  const t = useTexts('sync');
  const common = useTexts('common');
  const format = useFormat();
  const { outbox } = useSession();
  const heldUp = heldUpBy([item], useOutboxItems(), kindOf).length;
  const remedy = kindOf(item.endpoint)?.remedy?.(item);
  const discard = useDiscard(item);
  const retry = useAction(async () => {
    await outbox.retry(item);
    if (outbox.items.get().some(({ id, refusal }) => id === item.id && refusal))
      toast.warning(t('refusedAgain'));
  });
  const reasons = new Set([item.refusal?.message, ...Object.values(item.refusal?.fields ?? {})]);

  return (
    <Card>
      <Row>
        <Stack gap="none" fill>
          <Text variant="row" heading={3}>
            {item.title}
          </Text>
          <Text variant="meta">{format.when(item.input.at, item.timeZone)}</Text>
        </Stack>
        <Button label={t('details')} variant="link" onPress={onOpen} />
      </Row>
      <Banner
        tone="danger"
        message={[...reasons].join(' ')}
        note={heldUp > 0 ? t('holdsUp', { count: heldUp }) : undefined}
      />
      {remedy && <Button {...remedy} compact />}
      <Row gap="small">
        <Stack fill>
          <Button label={common('retry')} variant="quiet" compact busy={retry.busy} onPress={retry.run} />
        </Stack>
        <Stack fill>
          <Button {...discard} variant="quiet" color="danger" compact />
        </Stack>
      </Row>
    </Card>
  );
}
