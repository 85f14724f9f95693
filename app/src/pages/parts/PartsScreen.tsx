import type { Reply } from '@keyround/core/api/contract';
import type { KeptPart } from '@keyround/core/parts/contract';
import { searchText } from '@keyround/core/values/searchText';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import type { ListQuery } from '../../components/list/paging';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { go, useParams } from '../../routes/navigate';
import { usePages, useRead } from '../../services/useRead';
import { useWorksOffline } from '../../services/workOrders';
import { useCan } from '../../session/useSession';
import { TransferChip, useImportAction } from '../transfer/offers';
import { usePartWords } from './usePartWords';

type Props = { parts: ListQuery<KeptPart>; counts: Reply<'countParts'> | undefined };

const noView = { low_stock: undefined, archived: undefined };

export function PartsScreen() {
  return useWorksOffline() ? <KeptParts /> : <PagedParts />;
}

function PagedParts() {
  const [filters] = useParams<'Parts'>();
  return <PartList parts={usePages('listParts', filters)} counts={useRead('countParts', {}).data} />;
}

function KeptParts() {
  const [{ q = '', low_stock, sort, direction }] = useParams<'Parts'>();
  const kept = useKept('getMyParts');
  const all = kept.data?.parts;
  const low = all?.filter((part) => part.low_stock);
  const listed = (low_stock ? low : all)?.filter(({ name, sku }) =>
    searchText(`${name} ${sku}`).includes(searchText(q)),
  );
  if (sort === 'sku') listed?.sort((a, b) => a.sku.localeCompare(b.sku));
  else if (sort && sort !== 'name') listed?.sort((a, b) => Number(a[sort]) - Number(b[sort]));
  if (direction === 'desc') listed?.reverse();
  return (
    <PartList
      parts={{ ...kept, data: listed }}
      counts={all && low && { total: all.length, low_stock: low.length }}
    />
  );
}

function PartList({ parts, counts }: Props) {
  const t = useTexts('parts');
  const common = useTexts('common');
  const words = usePartWords();
  const manages = useCan('parts.manage');
  const [{ q, low_stock, archived, sort = 'name', direction = 'asc' }, setFilters] = useParams<'Parts'>();
  const importAction = useImportAction('parts');
  const create = () => go('NewPart');

  return (
    <Screen
      title={t('title')}
      subtitle={
        counts && [
          t('count', { count: counts.total }),
          counts.low_stock > 0 && t('lowCount', { total: counts.low_stock }),
        ]
      }
      scroll={false}
      actions={manages && <RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
    >
      <PagedList
        query={parts}
        header={
          <FilterBar
            search={{
              placeholder: t('search'),
              value: q,
              onChange: (text) => setFilters({ q: text || undefined }),
            }}
          >
            <Chip
              label={common('all')}
              count={counts?.total}
              selected={!low_stock && !archived}
              onPress={() => setFilters(noView)}
            />
            <Chip
              label={t('lowStock')}
              count={counts?.low_stock}
              selected={Boolean(low_stock)}
              onPress={() => setFilters({ ...noView, low_stock: 'true' })}
            />
            {manages && (
              <Chip
                label={t('archived')}
                selected={Boolean(archived)}
                onPress={() => setFilters({ ...noView, archived: 'true' })}
              />
            )}
            <TransferChip kind="parts" />
          </FilterBar>
        }
        row={words.row}
        columns={[
          { label: common('name'), cell: (part) => part.name, sortKey: 'name' },
          { label: t('sku'), cell: (part) => part.sku, sortKey: 'sku' },
          {
            label: t('qty'),
            cell: (part) => words.amount(part.qty, part.unit),
            align: 'right',
            sortKey: 'qty',
          },
          {
            label: t('minimum'),
            cell: (part) => words.amount(part.min_qty, part.unit),
            align: 'right',
            sortKey: 'min_qty',
          },
          {
            label: t('unitCost'),
            cell: (part) => words.price(part.unit_cost),
            align: 'right',
            sortKey: 'unit_cost',
          },
        ]}
        sort={{ key: sort, direction }}
        onSort={(chosen) => setFilters({ sort: chosen.key, direction: chosen.direction })}
        onOpen={({ id }) => go('Part', { id })}
        filtered={Boolean(q ?? low_stock ?? archived)}
        onClearFilters={() => setFilters({ ...noView, q: undefined })}
        empty={{
          icon: Box1,
          title: t('empty.title'),
          message: t('empty.message'),
          action: manages && { label: t('empty.action'), onPress: create },
          otherAction: importAction,
        }}
      />
    </Screen>
  );
}
