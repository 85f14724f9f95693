import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { space } from '../theme/measures';
import { styleForEach } from '../theme/useTheme';
import { cached } from '../utils/cached';

type Props = {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its parent has left. */
  fill?: boolean;
  children?: ReactNode;
};

const layoutOf = ({ gap = 'gap', align, justify, fill }: Props) => [
  fill && styles.fill,
  gaps[gap],
  align && aligned(align),
  justify && justified(justify),
];

export function Stack(props: Props) {
  return <View style={layoutOf(props)}>{props.children}</View>;
}

export function Row({ wrap, align = 'center', ...props }: Props & { wrap?: boolean }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, layoutOf({ ...props, align })]}>{props.children}</View>
  );
}

const gaps = StyleSheet.create(styleForEach({ ...space, none: 0 }, (gap) => ({ gap })));
const aligned = cached((alignItems: Props['align']) => StyleSheet.create({ own: { alignItems } }).own);
const justified = cached(
  (justifyContent: Props['justify']) => StyleSheet.create({ own: { justifyContent } }).own,
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
