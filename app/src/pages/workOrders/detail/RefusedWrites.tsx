import { Banner } from '../../../components/Banner';
import { useTexts } from '../../../i18n/useTexts';
import { useOutboxItems } from '../../../outbox/useOutbox';
import { go } from '../../../routes/navigate';

/** A refused write drops out of the order as shown, so this says where it went. */
export function RefusedWrites({ orderId }: { orderId: string }) {
  const t = useTexts('workOrders');
  return useOutboxItems().map(
    ({ id, input, refusal }) =>
      refusal &&
      input.id === orderId && (
        <Banner
          key={id}
          tone="danger"
          title={t('refused')}
          message={refusal.message}
          action={{ label: t('review'), onPress: () => go('Sync') }}
        />
      ),
  );
}
