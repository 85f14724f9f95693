import { holdsText } from '@keyround/core/values/searchText';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../domain/device';
import { useTexts } from '../../i18n/useTexts';
import { space } from '../../theme/measures';
import { joinMeta } from '../../utils/joinMeta';
import { Button } from '../Button';
import { CheckRow } from '../CheckRow';
import { LoadMore } from '../list/LoadMore';
import { loadNextPage } from '../list/paging';
import { SearchBox } from '../list/SearchBox';
import { NotLoaded } from '../states/QueryState';
import { Text } from '../Text';
import type { Option, OptionSource, OptionValue } from './options';
import { Sheet } from './Sheet';

export type OptionSheetProps<Value extends OptionValue> = {
  title: string;
  options: OptionSource<Value>;
  chosen: readonly Value[];
  /** The sheet stays open after a pick. */
  multiple?: boolean;
  /** A first row that takes the choice back. */
  none?: { label: string; onPick: () => void };
  onPick: (option: Option<Value>) => void;
  onClose: () => void;
};

const MAX_UNSEARCHED_OPTIONS = 8;

export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  chosen,
  multiple,
  none,
  onPick,
  onClose,
}: OptionSheetProps<Value>) {
  const t = useTexts('common');
  const { LongList } = useDevice();
  const { search, onSearch, loaded, query } = useSearched(options);
  const isLong = 'query' in options || options.length > MAX_UNSEARCHED_OPTIONS;

  function close() {
    onSearch('');
    onClose();
  }
  const rowOf = (option: Option<Value>) => (
    <CheckRow
      role={multiple ? 'checkbox' : 'radio'}
      label={option.label}
      meta={option.meta}
      icon={option.icon}
      checked={chosen.includes(option.value)}
      onPress={() => {
        onPick(option);
        if (!multiple) close();
      }}
    />
  );
  const noneRow =
    none && !search ? (
      <CheckRow
        role="radio"
        label={none.label}
        checked={chosen.length === 0}
        onPress={() => {
          none.onPick();
          close();
        }}
      />
    ) : null;
  const vacancy =
    query && query.data === undefined ? (
      <NotLoaded query={query} />
    ) : (
      <Text color="secondary" align="center" style={styles.vacancy}>
        {t(search ? 'noMatch.title' : 'noOptions')}
      </Text>
    );

  return (
    <Sheet
      title={title}
      onClose={close}
      scroll={!isLong}
      footer={multiple && <Button label={t('done')} onPress={close} />}
    >
      {isLong && <SearchBox placeholder={t('search')} value={search} onChange={onSearch} inCard />}
      <View role={multiple ? 'group' : 'radiogroup'} style={isLong && styles.fill}>
        {isLong ? (
          <LongList
            key={search}
            data={loaded}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => rowOf(item)}
            ListHeaderComponent={noneRow}
            ListEmptyComponent={vacancy}
            ListFooterComponent={query && <LoadMore query={query} />}
            onEndReached={query && (() => loadNextPage(query))}
          />
        ) : (
          <>
            {noneRow}
            {loaded.map((option) => (
              <View key={option.value}>{rowOf(option)}</View>
            ))}
            {loaded.length === 0 && vacancy}
          </>
        )}
      </View>
    </Sheet>
  );
}

/** Paged options are searched by the server, and a fixed list here. */
function useSearched<Value extends OptionValue>(options: OptionSource<Value>) {
  const [search, onSearch] = useState('');
  if ('query' in options) return options;
  const loaded = options.filter(({ label, meta }) => holdsText(`${label} ${joinMeta(meta)}`, search));
  return { search, onSearch, loaded, query: undefined };
}

const styles = StyleSheet.create({ fill: { flex: 1 }, vacancy: { padding: space.section } });
