import { Children, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/measures';
import { useLargeText } from '../../theme/useLargeText';
import { Card } from '../Card';

type Props = Pick<ComponentProps<typeof Card>, 'title' | 'action' | 'children'>;

/** A card of fields. */
export function FormCard(props: Props) {
  return <Card {...props} style={styles.card} />;
}

/** Short fields side by side, where there is room. */
export function FieldRow({ children }: { children: ReactNode }) {
  const width = useLargeText() ? styles.wholeRow : styles.field;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (field ? <View style={width}>{field}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.inset },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gap, rowGap: space.inset },
  field: { flexGrow: 1, flexBasis: 150 },
  wholeRow: { width: '100%' },
});
