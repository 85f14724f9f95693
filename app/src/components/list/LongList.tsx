import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { FlatList, Platform, type FlatListProps } from 'react-native';

type Props<Item> = FlashListProps<Item>;

// New records arrive at the top, and should push the rest down rather than hide above them.
const topStaysInView = { disabled: true };

/**
 * Draws only the rows near the view. FlashList reuses rows wherever they are in the page, which in a browser would
 * shuffle the order of the Tab key and of screen readers, so browsers get a FlatList.
 */
export function LongList<Item>(props: Props<Item>) {
  if (Platform.OS === 'web')
    return <FlatList {...(props as FlatListProps<Item>)} initialNumToRender={20} windowSize={7} />;
  return <FlashList {...props} maintainVisibleContentPosition={topStaysInView} />;
}
