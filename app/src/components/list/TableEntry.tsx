import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlayered } from '../../theme/browserOnly';
import { height, radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { linesFor } from '../../utils/linesFor';
import { Pill } from '../Pill';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Entry } from './declaration';
import { drawnOnChange } from './drawnOnChange';
import { RowSign } from './ListRow';
import { shareOf, tableStyles, useColumnUnitPt, weightOf, type TableLayout } from './tableLayout';

type Props<Item> = TableLayout<Item> & { entry: Entry<Item>; onPress?: () => void };
type Cell = { value: ReactNode; flex: number; align?: 'right' };
type LineProps = Omit<Props<unknown>, 'columns' | 'entry'> &
  Pick<Entry<unknown>, 'content' | 'groupLabel'> & { cells: Cell[] };

export function TableEntry<Item>({ columns, entry: { item, content, groupLabel }, ...rest }: Props<Item>) {
  const cells = columns.map((column, index) => ({
    value: column.cell(item),
    flex: weightOf(column, index),
    align: column.align,
  }));
  return <Line {...rest} cells={cells} content={content} groupLabel={groupLabel} />;
}

const Line = drawnOnChange(function Line(props: LineProps) {
  const { cells, content, groupLabel, hasPills, hasControls, onPress } = props;
  const styles = useStyles();
  const unitPt = useColumnUnitPt(cells);
  const linesOf = (text: string | number, { flex }: Cell) => linesFor(String(text), flex * unitPt, 2);

  // A pointer opens the row from anywhere in it. The keyboard and screen readers use its first cell.
  function opener(cell: Cell) {
    const Opener = onPress ? Tappable : View;
    return (
      <Opener {...(onPress && { onPress })} style={styles.opener}>
        <RowSign {...content} size={32} />
        {isText(cell.value) ? (
          <Text variant="value" numberOfLines={linesOf(cell.value, cell)} style={styles.text}>
            {cell.value}
          </Text>
        ) : (
          cell.value
        )}
      </Opener>
    );
  }

  const drawn = (
    <>
      {cells.map((cell, index) =>
        index > 0 && isText(cell.value) ? (
          <Text
            key={index}
            role="cell"
            variant="small"
            align={cell.align ?? 'left'}
            evenDigits={cell.align === 'right'}
            numberOfLines={linesOf(cell.value, cell)}
            style={[styles.text, shareOf(cell, index)]}
          >
            {cell.value}
          </Text>
        ) : (
          <View key={index} role="cell" style={[tableStyles.cell, shareOf(cell, index)]}>
            {index === 0 ? opener(cell) : cell.value}
          </View>
        ),
      )}
      {hasPills && (
        <View role="cell" style={tableStyles.pills}>
          {content.pill && <Pill {...content.pill} />}
        </View>
      )}
      {hasControls && (
        <View role="cell" style={tableStyles.controls}>
          {content.trailing}
        </View>
      )}
    </>
  );

  return (
    <View style={styles.entry}>
      {groupLabel ? (
        <View role="row" style={styles.group}>
          <Text role="rowheader" variant="overline">
            {groupLabel}
          </Text>
        </View>
      ) : null}
      {onPress ? (
        <Tappable
          role="row"
          feedback="tint"
          accessible={false}
          tabIndex={-1}
          onPress={onPress}
          style={tableStyles.line}
        >
          {drawn}
        </Tappable>
      ) : (
        <View role="row" style={tableStyles.line}>
          {drawn}
        </View>
      )}
    </View>
  );
});

const isText = (value: ReactNode) => typeof value === 'string' || typeof value === 'number';

const useStyles = makeStyles(({ colors }) => ({
  entry: {
    ...unlayered,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  group: { paddingHorizontal: space.inset, paddingTop: space.inset, paddingBottom: space.tight },
  text: unlayered,
  opener: {
    ...unlayered,
    flex: 1,
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    borderRadius: radius.well,
  },
}));
