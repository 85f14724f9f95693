import type { Meta } from '../../utils/joinMeta';
import type { Glyph } from '../Icon';
import { itemsOf, type ListQuery } from '../list/paging';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  meta?: Meta;
  icon?: Glyph;
}

interface ServerSearch<Value extends OptionValue> {
  search: string;
  onSearch: (text: string) => void;
  /** Names what is chosen already, which may be on no loaded page. */
  known?: readonly Option<Value>[];
}

interface PagedOptions<Value extends OptionValue> extends ServerSearch<Value> {
  query: ListQuery<unknown>;
  loaded: readonly Option<Value>[];
}

export type OptionSource<Value extends OptionValue = string> = readonly Option<Value>[] | PagedOptions<Value>;

/** Options that the server searches and sends a page at a time. */
export const pagedOptions = <Item, Value extends OptionValue>(
  query: ListQuery<Item>,
  optionOf: (item: Item) => Option<Value>,
  serverSearch: ServerSearch<Value>,
): OptionSource<Value> => ({ ...serverSearch, query, loaded: itemsOf(query.data).map(optionOf) });

/** Options from a fixed list of values: `optionsOf(roles, (role) => t(`role.${role}`))`. */
export const optionsOf = <Value extends OptionValue>(
  values: readonly Value[],
  labelOf: (value: Value) => string,
): Option<Value>[] => values.map((value) => ({ value, label: labelOf(value) }));
