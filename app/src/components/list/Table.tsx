import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space, WIDE_FROM_PT } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Column, endColumnsOf, Entry, ListDeclaration } from './declaration';
import { RowSign } from './ListRow';

type Layout<Item, SortKey extends string = string> = ReturnType<typeof endColumnsOf> & {
  columns: readonly Column<Item, SortKey>[];
};
type HeadProps<Item, SortKey extends string> = Layout<Item, SortKey> &
  Pick<ListDeclaration<Item, SortKey>, 'sort' | 'onSort' | 'statusSortKey'>;
type EntryProps<Item> = Layout<Item> & { entry: Entry<Item>; onPress?: () => void };

const directions = {
  asc: { icon: ArrowUp, spoken: 'ascending' },
  desc: { icon: ArrowDown, spoken: 'descending' },
  none: { icon: ArrowSwapVertical, spoken: undefined },
};

const shareOf = ({ flex, align }: Pick<Column<never>, 'flex' | 'align'>, index: number): ViewStyle => ({
  flex: flex ?? (index === 0 ? 2 : 1),
  justifyContent: align === 'right' ? 'flex-end' : 'flex-start',
});

/** The side bar, the gutters, the rows' icons and the status column. */
const AROUND_COLUMNS_PT = 550;
const NARROWEST_COLUMN_PT = 80;

/** In less room than this, words would break in the middle, so the list stays cards. The first column counts twice. */
export function useFitsTable(columns: readonly unknown[] = []) {
  const needed = AROUND_COLUMNS_PT + NARROWEST_COLUMN_PT * (columns.length + 1);
  return useWindowDimensions().width >= Math.max(WIDE_FROM_PT, needed);
}

export function TableHead<Item, SortKey extends string>({
  columns,
  hasPills,
  hasControls,
  sort,
  onSort,
  statusSortKey,
}: HeadProps<Item, SortKey>) {
  const styles = useStyles();
  const t = useTexts('common');

  function heading(label: string, sortKey: SortKey | undefined, style: ViewStyle, key?: number) {
    const direction = sort && sort.key === sortKey ? sort.direction : 'none';
    const ink = direction === 'none' ? 'secondary' : 'text';
    const name = (
      <Text variant="label" color={ink}>
        {label}
      </Text>
    );
    return (
      <View
        key={key}
        role="columnheader"
        aria-sort={directions[direction].spoken}
        style={[styles.cell, style]}
      >
        {sortKey && onSort ? (
          <Tappable
            onPress={() => onSort({ key: sortKey, direction: direction === 'asc' ? 'desc' : 'asc' })}
            style={styles.sorter}
          >
            {name}
            <Icon icon={directions[direction].icon} color={ink} size={13} />
          </Tappable>
        ) : (
          name
        )}
      </View>
    );
  }

  return (
    <View role="row" style={[styles.line, styles.head]}>
      {columns.map((column, index) => heading(column.label, column.sortKey, shareOf(column, index), index))}
      {hasPills && heading(t('status'), statusSortKey, styles.pills)}
      {hasControls && (
        <View role="columnheader" style={styles.controls}>
          <Text variant="label">{t('actions')}</Text>
        </View>
      )}
    </View>
  );
}

export function TableEntry<Item>({ columns, hasPills, hasControls, entry, onPress }: EntryProps<Item>) {
  const styles = useStyles();
  const { item, content, groupLabel } = entry;

  // A pointer opens the row from anywhere in it. The keyboard and screen readers use its first cell.
  const opener = (value: ReactNode) => {
    const Opener = onPress ? Tappable : View;
    return (
      <Opener {...(onPress && { onPress })} style={styles.opener}>
        <RowSign {...content} size={32} />
        {value}
      </Opener>
    );
  };
  const cells = (
    <>
      {columns.map((column, index) => {
        const value = setInType(column.cell(item), index === 0, column.align);
        return (
          <View key={index} role="cell" style={[styles.cell, shareOf(column, index)]}>
            {index === 0 ? opener(value) : value}
          </View>
        );
      })}
      {hasPills && (
        <View role="cell" style={styles.pills}>
          {content.pill && <Pill {...content.pill} />}
        </View>
      )}
      {hasControls && (
        <View role="cell" style={styles.controls}>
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
          style={styles.line}
        >
          {cells}
        </Tappable>
      ) : (
        <View role="row" style={styles.line}>
          {cells}
        </View>
      )}
    </View>
  );
}

/** Rounds off the card under a table's last row. */
export function TableFoot() {
  return <View style={useStyles().foot} />;
}

function setInType(value: ReactNode, leads: boolean, align?: 'right') {
  if (typeof value !== 'string' && typeof value !== 'number') return value;
  return (
    <Text variant={leads ? 'value' : 'small'} align={align} evenDigits={align === 'right'} numberOfLines={2}>
      {value}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: {
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
    paddingHorizontal: space.inset,
  },
  head: {
    minHeight: height.touch,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  entry: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  foot: {
    height: space.inset,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  group: { paddingHorizontal: space.inset, paddingTop: space.inset, paddingBottom: space.tight },
  cell: { flexDirection: 'row', alignItems: 'center' },
  opener: {
    flex: 1,
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    borderRadius: radius.well,
  },
  sorter: {
    flexShrink: 1,
    minWidth: height.touch,
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
  pills: { width: 140, paddingLeft: space.inset },
  controls: { width: 132, alignItems: 'flex-end' },
}));
