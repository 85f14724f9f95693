import type { Action } from '../../components/Button';
import { confirm } from '../../feedback/confirm';
import { useTexts } from '../../i18n/useTexts';
import { kindOf } from '../../outbox/offlineFeatures';
import type { OutboxItem } from '../../outbox/queuedWrite';
import { heldUpBy } from '../../outbox/sendingOrder';
import { useAction } from '../../services/useWrite';
import { useSession } from '../../session/useSession';

export function useDiscard(item: OutboxItem): Action {
  const t = useTexts('sync');
  const { outbox } = useSession();
  const { run } = useAction(async () => {
    const count = heldUpBy([item], outbox.items.get(), kindOf).length;
    const loss = t('discard.message', { title: item.title });
    const agreed = await confirm({
      title: t('discard.title'),
      message: count > 0 ? `${loss} ${t('discard.others', { count })}` : loss,
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    });
    if (agreed) await outbox.discard(item);
  });
  return { label: t('discard'), onPress: run };
}
