import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';

type Props = {
  /** The narrower column when wide; under the children on a phone. */
  aside: ReactNode;
  children: ReactNode;
};

/** Two columns of cards, for a `<Screen width="wide">`. */
export function Columns({ aside, children }: Props) {
  const isWide = useIsWide();
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View style={[styles.stack, isWide && styles.main]}>{children}</View>
      {aside ? <View style={[styles.stack, isWide && styles.aside]}>{aside}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.gap },
  sideBySide: { flexDirection: 'row' },
  main: { flex: 3 },
  aside: { flex: 2 },
});
