import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle } from 'react-native';
import { space } from '../theme/measures';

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
  { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
];

export function Stack(props: Props) {
  return <View style={layoutOf(props)}>{props.children}</View>;
}

export function Row({ wrap, align = 'center', ...props }: Props & { wrap?: boolean }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, layoutOf({ ...props, align })]}>{props.children}</View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
