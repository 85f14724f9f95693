import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { useContext, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../domain/device';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollDirection } from '../../hooks/useScrollDirection';
import { useTexts } from '../../i18n/useTexts';
import { space } from '../../theme/measures';
import { useIsWide } from '../../theme/useIsWide';
import { FootRoomContext } from '../screen/chrome';
import { EmptyState, type EmptyStateProps } from '../states/EmptyState';
import { NotLoaded, RefreshFailure } from '../states/QueryState';
import { CardEntry } from './CardEntry';
import { createEndColumns, entryMaker, type ListDeclaration } from './declaration';
import { LoadMore } from './LoadMore';
import { itemsOf, loadNextPage, type ListQuery } from './paging';
import { TableFoot, TableHead } from './Table';
import { TableEntry } from './TableEntry';
import { useFitsTable } from './tableLayout';

type VacancyProps = {
  empty: EmptyStateProps;
  /** A search or filter is on, so having no items means that nothing matches. */
  filtered?: boolean;
  onClearFilters?: () => void;
};

type Props<Item, SortKey extends string> = ListDeclaration<Item, SortKey> &
  VacancyProps & {
    query: ListQuery<Item>;
    /** The search box and filter chips. */
    header?: ReactNode;
  };

/** The body of a `<Screen scroll={false}>`: cards on a phone, a table when wide, loaded page by page. */
export function PagedList<Item, SortKey extends string>(props: Props<Item, SortKey>) {
  const { query, header, columns, onOpen, sort, onSort, statusSortKey } = props;
  const { LongList } = useDevice();
  const [endColumnsOf] = useState(createEndColumns<Item>);
  const isWide = useIsWide();
  const fitsTable = useFitsTable(columns);
  const footRoom = useContext(FootRoomContext);
  const refreshControl = usePullToRefresh(query.refetch);
  const scrollDirection = useScrollDirection();

  const items = itemsOf(query.data);
  const { keyAt, groupLabelAt, entryAt } = entryMaker(items, props);
  // The rows follow a change when there is time, and so does working out which columns they need.
  const drawn = useDeferredValue(props);
  const endColumns = useMemo(() => {
    const listed = itemsOf(drawn.query.data);
    return fitsTable && drawn.columns && listed.length > 0 && endColumnsOf(listed, drawn.row);
  }, [drawn, fitsTable, endColumnsOf]);
  const table = columns && endColumns && items.length > 0 ? { columns, ...endColumns } : undefined;
  // Its heading is the way to sort back, so the column stays even if no row here has a status.
  if (table && sort && sort.key === statusSortKey) table.hasPills = true;
  const tools = (
    <View style={[styles.tools, Boolean(header ?? query.error) && styles.spaced]}>
      {header}
      <RefreshFailure query={query} />
    </View>
  );

  function renderEntry({ item, index }: { item: Item; index: number }) {
    const entry = entryAt(item, index);
    const onPress = onOpen && (() => onOpen(item));
    if (table) return <TableEntry {...table} entry={entry} onPress={onPress} />;
    return (
      <View style={styles.spaced}>
        <CardEntry entry={entry} onPress={onPress} />
      </View>
    );
  }

  return (
    <View style={[styles.fill, { marginBottom: -footRoom }]}>
      {isWide && tools}
      <View role={table && 'table'} style={[styles.fill, !isWide && styles.edgeToEdge]}>
        {table && <TableHead {...table} sort={sort} onSort={onSort} statusSortKey={statusSortKey} />}
        <LongList
          {...scrollDirection}
          data={items}
          keyExtractor={keyAt}
          getItemType={(item, index) => (groupLabelAt(item, index) ? 'labelled' : 'plain')}
          renderItem={renderEntry}
          ListHeaderComponent={isWide ? null : tools}
          ListEmptyComponent={query.data === undefined ? <NotLoaded query={query} /> : <Vacancy {...props} />}
          ListFooterComponent={
            <View style={{ paddingBottom: footRoom }}>
              {table && <TableFoot />}
              {query.hasNextPage && (
                <View role={table && 'row'}>
                  <View role={table && 'cell'}>
                    <LoadMore query={query} />
                  </View>
                </View>
              )}
            </View>
          }
          onEndReached={() => loadNextPage(query)}
          onRowReached={query.onRowReached}
          refreshControl={refreshControl}
          contentContainerStyle={isWide ? undefined : styles.gutters}
        />
      </View>
    </View>
  );
}

function Vacancy({ empty, filtered, onClearFilters }: VacancyProps) {
  const t = useTexts('common');
  if (!filtered) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon={SearchNormal1}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={onClearFilters && { label: t('clearFilters'), onPress: onClearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: { gap: space.small },
  spaced: { paddingBottom: space.gap },
  edgeToEdge: { marginHorizontal: -space.gutter },
  gutters: { paddingHorizontal: space.gutter },
});
