import type { KeptPart } from '@keyround/core/parts/contract';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import type { RowContent } from '../../components/list/ListRow';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useMember } from '../../session/useSession';

export function usePartWords() {
  const t = useTexts('parts');
  const format = useFormat();
  const { currency } = useMember().organization;
  const amount = (qty: string, unit: string) => `${format.number(qty)} ${unit}`;

  function row({ name, sku, qty, unit, low_stock, archived }: KeptPart): RowContent {
    const shortage = Number(qty) === 0 ? 'danger' : 'warning';
    return {
      title: name,
      meta: [sku, t('inStock', { amount: amount(qty, unit) })],
      icon: Box1,
      tone: low_stock ? shortage : 'neutral',
      pill: archived ? { label: t('archivedOne') } : low_stock && { label: t('lowStock'), tone: shortage },
    };
  }

  return {
    amount,
    row,
    price: (value: string) => format.price(value, currency),
    money: (value: string) => format.money(value, currency),
  };
}
