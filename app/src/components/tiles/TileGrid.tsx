import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/measures';
import { Reveal } from '../Reveal';

type Props = {
  /** Tiles across on a phone. */
  columns?: number;
  /** Tiles across in a large window. A window between the two sizes gets at most three. */
  wideColumns?: number;
  children: ReactNode;
};

const ROOMY_FROM_PT = 640;
const LARGE_FROM_PT = 1200;

/** Tiles in rows of equal height. Those of a short last row share its width. */
export function TileGrid({ columns = 2, wideColumns = columns, children }: Props) {
  const { width } = useWindowDimensions();
  const roomyColumns = wideColumns === 4 ? columns : Math.min(wideColumns, 3);
  const belowLarge = width >= ROOMY_FROM_PT ? roomyColumns : columns;
  const across = width >= LARGE_FROM_PT ? wideColumns : belowLarge;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((tile, index) => (
          <Reveal
            key={tile.key}
            order={index}
            style={[styles.cell, { flexBasis: `${Math.floor(100 / across)}%` }]}
          >
            {tile}
          </Reveal>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  cell: { flexGrow: 1, padding: space.gap / 2 },
});
