import { assetSorts, assetStatuses, type AssetSummary } from '@keyround/core/assets/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceChip } from '../../components/list/ChoiceChip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { itemsOf } from '../../components/list/paging';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { optionsOf } from '../../components/sheet/options';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useClearable, useSearch } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useAssetCounts, useAssets } from '../../services/assets';
import { useAssetRegister } from '../../services/assetsOffline';
import { useSites } from '../../services/sites';
import { useCan } from '../../session/useSession';
import { useIsWide } from '../../theme/useIsWide';
import { SiteChip } from '../sites/SiteChip';
import { PrintLabelsSheet } from '../tags/PrintLabelsSheet';
import { ScanButton } from '../tags/ScanButton';
import { useListedLabels } from '../tags/useListedLabels';
import { TransferChip, useImportAction } from '../transfer/offers';
import { useAssetLooks } from './assetLooks';

export function AssetsScreen() {
  const t = useTexts('assets');
  const tags = useTexts('tags');
  const common = useTexts('common');
  const format = useFormat();
  const isWide = useIsWide();
  const mayManage = useCan('assets.manage');
  const { chosen, nameOf } = useSites();
  const { rowOf, labelOf } = useAssetLooks();
  const [{ q, category, status }, setFilters] = useParams<'Assets'>();
  const clearable = useClearable();
  const search = useSearch(t('search'));
  const [printing, setPrinting] = useState(false);

  const filters = { q, category, status, site_id: chosen?.id };
  // The copy on a technician's device is always by name.
  const isKept = Boolean(useAssetRegister());
  const { asked, order: byColumn, sortable } = useSort(assetSorts);
  // Until a column is chosen, a search puts its best matches first.
  const order = asked && byColumn;
  const assets = useAssets(filters, order);
  const loadLabels = useListedLabels('listAssets', { ...filters, ...order }, labelOf);
  const { categories, countOf } = useAssetCounts(chosen?.id);
  const counted = (key: 'count' | 'downCount', count = 0) =>
    count > 0 && t(key, { count, number: format.number(count) });
  const print = mayManage &&
    itemsOf(assets.data).length > 0 && { label: tags('printLabels'), onPress: () => setPrinting(true) };
  const importAction = useImportAction('assets');
  const create = () => go('NewAsset');

  const header = (
    <>
      <FilterBar search={search}>
        <SiteChip />
        {categories.length > 0 && (
          <ChoiceChip
            label={t('category')}
            options={optionsOf(categories, String)}
            value={category}
            onChange={(choice) => setFilters({ category: choice })}
          />
        )}
        {assetStatuses.map((each) => (
          <Chip
            key={each}
            label={t(`status.${each}`)}
            count={q ? undefined : countOf({ category, status: each })}
            selected={each === status}
            onPress={() => setFilters({ status: each === status ? undefined : each })}
          />
        ))}
        <TransferChip kind="assets" />
      </FilterBar>
      {print && !isWide && <Section title={t(clearable.filtered ? 'matching' : 'all')} action={print} />}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={[
        counted('count', countOf({})) || t('subtitle'),
        counted('downCount', countOf({ status: 'down' })),
      ]}
      scroll={false}
      actions={
        <>
          {print && isWide && <RoundButton icon={Printer} {...print} />}
          <ScanButton />
          {mayManage && <RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
        </>
      }
    >
      <PagedList
        query={assets}
        header={header}
        row={(asset) => ({
          ...rowOf(asset),
          meta: [asset.code, asset.location, !chosen && nameOf(asset.site_id)],
        })}
        {...(!isKept && sortable)}
        columns={[
          { label: common('name'), sortKey: 'name', cell: (asset) => asset.name },
          { label: t('code'), sortKey: 'code', cell: (asset) => asset.code },
          { label: t('category'), sortKey: 'category', cell: (asset) => asset.category },
          { label: t('location'), sortKey: 'location', cell: (asset) => asset.location, flex: 1.5 },
          ...(chosen
            ? []
            : [
                {
                  label: common('site'),
                  sortKey: 'site' as const,
                  cell: (asset: AssetSummary) => nameOf(asset.site_id),
                },
              ]),
        ]}
        onOpen={({ id }) => go('Asset', { id })}
        {...clearable}
        empty={{
          icon: Box,
          title: t('empty.title'),
          message: t(mayManage ? 'empty.message' : 'empty.others'),
          action: mayManage && { label: t('empty.action'), onPress: create },
          otherAction: importAction,
        }}
      />
      {printing && (
        <PrintLabelsSheet
          message={t('printListed')}
          loadLabels={loadLabels}
          onClose={() => setPrinting(false)}
        />
      )}
    </Screen>
  );
}
