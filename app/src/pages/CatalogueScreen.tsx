import type { ListKind } from '@keyround/core/transfer/fields';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ComponentProps, ReactNode } from 'react';
import type { Glyph } from '../components/Icon';
import type { ListDeclaration } from '../components/list/declaration';
import { FilterBar } from '../components/list/FilterBar';
import { PagedList } from '../components/list/PagedList';
import type { ListQuery } from '../components/list/paging';
import { RoundButton } from '../components/RoundButton';
import { Screen } from '../components/screen/Screen';
import { useTexts } from '../i18n/useTexts';
import { useClearable, useSearch } from '../routes/useFilters';
import { TransferChip, useImportAction } from './transfer/offers';

type Props<Item, SortKey extends string> = ListDeclaration<Item, SortKey> & {
  /** Each of these has a `title`, `search` and `new`, and the words for an empty list. */
  texts: 'sites' | 'checkpoints' | 'patrolRoutes' | 'pmPlans' | 'parts';
  subtitle: ComponentProps<typeof Screen>['subtitle'];
  icon: Glyph;
  query: ListQuery<Item>;
  /** False for those who may only read. */
  onCreate: (() => void) | false;
  importedAs?: ListKind;
  /** In the header, before the button that creates. */
  actions?: ReactNode;
  aboveFilters?: ReactNode;
  chips: ReactNode;
};

/** A list of the things that an organization sets up: searched, filtered, sorted and added to. */
export function CatalogueScreen<Item, SortKey extends string>(props: Props<Item, SortKey>) {
  const { texts, subtitle, icon, onCreate, importedAs, actions, aboveFilters, chips, ...list } = props;
  const t = useTexts(texts);
  const search = useSearch(t('search'));
  const clearable = useClearable();
  const importAction = useImportAction(importedAs);
  const create = onCreate && <RoundButton icon={Add} label={t('new')} variant="accent" onPress={onCreate} />;

  return (
    <Screen
      title={t('title')}
      subtitle={subtitle}
      scroll={false}
      actions={
        <>
          {actions}
          {create}
        </>
      }
    >
      <PagedList
        {...list}
        {...clearable}
        header={
          <>
            {aboveFilters}
            <FilterBar search={search}>
              {chips}
              {importedAs && <TransferChip kind={importedAs} />}
            </FilterBar>
          </>
        }
        empty={{
          icon,
          title: t('empty.title'),
          message: t('empty.message'),
          action: onCreate && { label: t('empty.action'), onPress: onCreate },
          otherAction: importAction,
        }}
      />
    </Screen>
  );
}
