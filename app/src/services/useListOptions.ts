import type { Sent } from '@keyround/core/api/contract';
import { useState } from 'react';
import { pagedOptions, type Option } from '../components/sheet/options';
import { usePages, type ItemOf, type ListName } from './useRead';

/** A picker's options, from a list that takes a search as `q`. `known` names what is chosen already. */
export function useListOptions<Name extends ListName>(
  name: Name,
  filters: Sent<Name> | null,
  optionOf: (item: ItemOf<Name>) => Option,
  known?: readonly Option[],
) {
  const [search, onSearch] = useState('');
  const list = usePages(name, filters && { ...filters, q: search || undefined });
  return pagedOptions<ItemOf<Name>, string>(list, optionOf, { search, onSearch, known });
}
