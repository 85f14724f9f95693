import ClipboardTick from 'iconsax-react-nativejs/dist/esm/ClipboardTick';
import { ListRow } from '../../components/list/ListRow';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { QueryState } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useMyOpenOrders } from '../../services/workOrders';
import { useOrderWords } from './useOrderWords';

const MAX_SHOWN = 12;

export function TodayOrders() {
  const t = useTexts('workOrders');
  const words = useOrderWords();
  const open = useMyOpenOrders();
  const total = open.data?.length ?? 0;
  return (
    <Section
      title={t('yours')}
      action={total > MAX_SHOWN && { label: t('seeAll', { total }), onPress: () => go('WorkOrders') }}
    >
      <QueryState query={open}>
        {(orders) =>
          total === 0 ? (
            <ListRow
              icon={ClipboardTick}
              tone="good"
              title={t('caughtUp.title')}
              meta={t('caughtUp.message')}
            />
          ) : (
            <Stack>
              {orders.slice(0, MAX_SHOWN).map((order) => (
                <ListRow
                  key={order.id}
                  {...words.row(order)}
                  onPress={() => go('WorkOrder', { id: order.id })}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
    </Section>
  );
}
