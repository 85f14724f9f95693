import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { height, radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import type { Column, ListDeclaration } from './declaration';
import { shareOf, tableStyles, type TableLayout } from './tableLayout';

type HeadProps<Item, SortKey extends string> = TableLayout<Item, SortKey> &
  Pick<ListDeclaration<Item, SortKey>, 'sort' | 'onSort' | 'statusSortKey'>;

const directions = {
  asc: { icon: ArrowUp, spoken: 'ascending' },
  desc: { icon: ArrowDown, spoken: 'descending' },
  none: { icon: ArrowSwapVertical, spoken: undefined },
};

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

  function heading(
    { label, sortKey, align }: Omit<Column<Item, SortKey>, 'cell'>,
    style: StyleProp<ViewStyle>,
    key?: number,
  ) {
    const direction = sort && sort.key === sortKey ? sort.direction : 'none';
    const ink = direction === 'none' ? 'secondary' : 'text';
    const name = (
      <Text variant="label" color={ink} align={align}>
        {label}
      </Text>
    );
    return (
      <View
        key={key}
        role="columnheader"
        aria-sort={directions[direction].spoken}
        style={[tableStyles.cell, style]}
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
    <View role="row" style={[tableStyles.line, styles.head]}>
      {columns.map((column, index) => heading(column, shareOf(column, index), index))}
      {hasPills && heading({ label: t('status'), sortKey: statusSortKey }, tableStyles.pills)}
      {hasControls && (
        <View role="columnheader" style={tableStyles.controls}>
          <Text variant="label">{t('actions')}</Text>
        </View>
      )}
    </View>
  );
}

/** Rounds off the card under a table's last row. */
export function TableFoot() {
  return <View style={useStyles().foot} />;
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    minHeight: height.touch,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  foot: {
    height: space.inset,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: colors.card,
  },
  sorter: {
    flexShrink: 1,
    minWidth: height.touch,
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
}));
