import type { Page } from '@keyround/core/api/replies';
import { keepPreviousData } from '@tanstack/react-query';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import type { ListDeclaration } from '../../components/list/declaration';
import { SearchBox } from '../../components/list/SearchBox';
import { ShortList } from '../../components/list/ShortList';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { NotLoaded } from '../../components/states/QueryState';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useSearch } from '../../routes/useFilters';
import { ALL_SITES } from '../../routes/useSiteChoice';
import { useSites } from '../../services/sites';
import { useRead } from '../../services/useRead';
import { nameOf } from '../../services/users';
import { useAssetLooks } from '../assets/assetLooks';
import { useSiteNames } from '../users/useSiteNames';
import { useOrderWords } from '../workOrders/useOrderWords';

const SHOWN_OF_EACH = 5;
const whileTyping = { placeholderData: keepPreviousData };

/** It ignores the site switcher: whoever searches here may not know where the thing is. */
export function SearchScreen() {
  const t = useTexts('search');
  const common = useTexts('common');
  const search = useSearch(t('placeholder'));
  return (
    <Screen title={common('search')} subtitle={common('allSites')}>
      <SearchBox autoFocus {...search} />
      {search.value ? (
        <Findings q={search.value} />
      ) : (
        <EmptyState icon={SearchNormal1} title={t('prompt.title')} message={t('prompt.message')} />
      )}
    </Screen>
  );
}

function Findings({ q }: { q: string }) {
  const t = useTexts('search');
  const common = useTexts('common');
  const sites = useSites();
  const { rowOf } = useAssetLooks();
  const orderWords = useOrderWords();
  const sitesOf = useSiteNames();
  const assets = useRead('listAssets', { q, limit: SHOWN_OF_EACH }, whileTyping);
  const orders = useRead('listWorkOrders', { q, limit: SHOWN_OF_EACH }, whileTyping);
  const people = useRead('listUsers', { q, limit: SHOWN_OF_EACH, active: true }, whileTyping);

  const awaited = [assets, orders, people].find(({ data }) => !data);
  if (awaited) return <NotLoaded query={awaited} />;
  if ([assets, orders, people].every(({ data }) => data?.items.length === 0))
    return <EmptyState icon={SearchNormal1} title={common('noMatch.title')} message={t('prompt.message')} />;
  return (
    <>
      <Found
        list="Assets"
        q={q}
        page={assets.data}
        row={(asset) => ({
          ...rowOf(asset),
          meta: [asset.code, asset.location, sites.nameOf(asset.site_id)],
        })}
        onOpen={({ id }) => go('Asset', { id })}
      />
      <Found
        list="WorkOrders"
        q={q}
        page={orders.data}
        row={(order) => orderWords.row(order, order.assignee_name)}
        onOpen={({ id }) => go('WorkOrder', { id })}
      />
      <Found
        list="People"
        q={q}
        page={people.data}
        row={(person) => ({
          title: nameOf(person),
          avatar: nameOf(person),
          meta: [common(`role.${person.role}`), sitesOf(person)],
        })}
        onOpen={({ id }) => go('Person', { id })}
      />
    </>
  );
}

const textsOfList = { Assets: 'assets', WorkOrders: 'workOrders', People: 'users' } as const;

type FoundProps<Item> = ListDeclaration<Item> & {
  list: keyof typeof textsOfList;
  q: string;
  page?: Page<Item>;
};

function Found<Item>({ list, q, page, ...declaration }: FoundProps<Item>) {
  const t = useTexts(textsOfList[list]);
  const common = useTexts('common');
  if (!page?.items.length) return null;
  const seeAll = () => go(list, { q, site: ALL_SITES });
  return (
    <Section
      title={t('title')}
      action={page.next_cursor !== null && { label: common('seeAll'), onPress: seeAll }}
    >
      <ShortList items={page.items} {...declaration} />
    </Section>
  );
}
