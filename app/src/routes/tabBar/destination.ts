import type { Glyph } from '../../components/Icon';

/** One place that the tab bar or side bar leads to. */
export interface Destination<Key extends string = string> {
  key: Key;
  label: string;
  icon: Glyph;
  badge?: number;
}

export interface BarProps<Key extends string> {
  items: readonly Destination<Key>[];
  /** The round button beside the tabs, or the foot of the side bar. */
  profile: Destination<Key>;
  selected: Key | undefined;
  onSelect: (key: Key) => void;
}
