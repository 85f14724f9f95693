import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import type { Sort } from '../components/list/declaration';

export type SortParams = { sort?: string; direction?: Sort['direction'] };

/** A table's order, kept in the URL: `order` goes into its read, and `sortable` onto its list. The first key is the usual one. */
export function useSort<Key extends string>(
  keys: readonly [Key, ...Key[]],
  usualDirection: Sort['direction'] = 'asc',
) {
  const navigation = useNavigation();
  const params: SortParams = useRoute().params ?? {};
  const key = keys.find((each) => each === params.sort) ?? keys[0];
  const direction = (['asc', 'desc'] as const).find((each) => each === params.direction) ?? usualDirection;
  const onSort = (next: Sort<Key>) =>
    navigation.dispatch(CommonActions.setParams({ sort: next.key, direction: next.direction }));
  return { order: { sort: key, direction }, sortable: { sort: { key, direction }, onSort } };
}
