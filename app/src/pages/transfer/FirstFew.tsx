import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';

type Props<Item> = {
  items: Item[];
  /** Counts those that the server left out too. */
  total: number;
  children: (item: Item) => ReactNode;
};

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_PRESS = 50;

/** Ruled lines in a card, with more on request. */
export function FirstFew<Item>({ items, total, children }: Props<Item>) {
  const t = useTexts('transfer');
  const common = useTexts('common');
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {children(item)}
        </Fragment>
      ))}
      {items.length > shown && (
        <Button label={common('loadMore')} variant="link" onPress={() => setShown(shown + SHOWN_PER_PRESS)} />
      )}
      {items.length <= shown && total > items.length && (
        <Text variant="meta" align="center">
          {t('rest', { number: format.number(total - items.length) })}
        </Text>
      )}
    </>
  );
}
