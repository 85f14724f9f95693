import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { Sort } from '../components/list/declaration';
import type { SharedParams } from './screen';

/**
 * A table's order, kept in the URL: `order` goes into its read, and `sortable` onto its list. The first key is the usual
 * one, and `status` is that of the status column.
 */
export function useSort<Key extends string>(
  keys: readonly [Key, ...Key[]],
  usualDirection: Sort['direction'] = 'asc',
) {
  const navigation = useNavigation();
  const params: SharedParams = useRoute().params ?? {};
  const asked = keys.find((each) => each === params.sort);
  const key = asked ?? keys[0];
  const direction = (['asc', 'desc'] as const).find((each) => each === params.direction) ?? usualDirection;
  const onSort = (next: Sort<Key>) =>
    navigation.dispatch(CommonActions.setParams({ sort: next.key, direction: next.direction }));
  const statusSortKey = keys.find((each) => each === 'status');
  return {
    /** Undefined until a column is chosen. */
    asked,
    order: { sort: key, direction },
    sortable: { sort: { key, direction }, onSort, statusSortKey },
  };
}
