import type { Reply } from '@keyround/core/api/contract';
import { partSorts, type KeptPart } from '@keyround/core/parts/contract';
import { holdsText } from '@keyround/core/values/searchText';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import { Chip } from '../../components/Chip';
import type { ListQuery } from '../../components/list/paging';
import { useTexts } from '../../i18n/useTexts';
import { useKept } from '../../outbox/useOutbox';
import { go, useParams } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { usePages, useRead } from '../../services/useRead';
import { useWorksOffline } from '../../services/workOrders';
import { useCan } from '../../session/useSession';
import { sortedBy } from '../../utils/sortedBy';
import { CatalogueScreen } from '../CatalogueScreen';
import { usePartWords } from './usePartWords';

type Props = { parts: ListQuery<KeptPart>; counts: Reply<'countParts'> | undefined };

const noView = { low_stock: undefined, archived: undefined };

const ranks = {
  name: (part: KeptPart) => part.name,
  sku: (part: KeptPart) => part.sku,
  qty: (part: KeptPart) => Number(part.qty),
  min_qty: (part: KeptPart) => Number(part.min_qty),
  unit_cost: (part: KeptPart) => Number(part.unit_cost),
  status: (part: KeptPart) => Number(!part.low_stock),
};

export function PartsScreen() {
  return useWorksOffline() ? <KeptParts /> : <PagedParts />;
}

function PagedParts() {
  const [filters] = useParams<'Parts'>();
  const parts = usePages('listParts', { ...filters, ...useSort(partSorts).order });
  return <PartList parts={parts} counts={useRead('countParts', {}).data} />;
}

function KeptParts() {
  const [{ q = '', low_stock }] = useParams<'Parts'>();
  const { sort, direction } = useSort(partSorts).order;
  const kept = useKept('getMyParts');
  const all = kept.data?.parts;
  const low = all?.filter((part) => part.low_stock);
  const listed = (low_stock ? low : all)?.filter(({ name, sku }) => holdsText(`${name} ${sku}`, q));
  return (
    <PartList
      parts={{ ...kept, data: listed && sortedBy(listed, ranks[sort], direction) }}
      counts={all && low && { total: all.length, low_stock: low.length }}
    />
  );
}

function PartList({ parts, counts }: Props) {
  const t = useTexts('parts');
  const common = useTexts('common');
  const words = usePartWords();
  const manages = useCan('parts.manage');
  const [{ low_stock, archived }, setFilters] = useParams<'Parts'>();
  const { sortable } = useSort(partSorts);

  return (
    <CatalogueScreen
      texts="parts"
      subtitle={
        counts && [
          t('count', { count: counts.total }),
          counts.low_stock > 0 && t('lowCount', { total: counts.low_stock }),
        ]
      }
      icon={Box1}
      query={parts}
      onCreate={manages && (() => go('NewPart'))}
      importedAs="parts"
      chips={
        <>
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
        </>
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
      {...sortable}
      onOpen={({ id }) => go('Part', { id })}
    />
  );
}
