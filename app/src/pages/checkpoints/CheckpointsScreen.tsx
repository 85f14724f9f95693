import { can } from '@keyround/core/access/permissions';
import { isManager } from '@keyround/core/access/roles';
import { checkpointSorts } from '@keyround/core/checkpoints/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { FilterBar } from '../../components/list/FilterBar';
import { PagedList } from '../../components/list/PagedList';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useMember } from '../../session/useSession';
import { SiteChip } from '../sites/SiteChip';
import { PrintLabelsSheet } from '../tags/PrintLabelsSheet';
import { useListedLabels } from '../tags/useListedLabels';
import { TransferChip, useImportAction } from '../transfer/offers';
import { printedLabel } from './printedLabel';

export function CheckpointsScreen() {
  const t = useTexts('checkpoints');
  const common = useTexts('common');
  const printLabel = useTexts('tags')('printLabels');
  const sites = useSites();
  const { role } = useMember();
  const [{ q, archived }, setFilters] = useParams<'Checkpoints'>();
  const [printing, setPrinting] = useState(false);
  const filters = { q, archived, site_id: sites.chosen?.id };
  const { order, sortable } = useSort(checkpointSorts);
  const checkpoints = usePages('listCheckpoints', { ...filters, ...order });
  const loadLabels = useListedLabels('listCheckpoints', filters, (checkpoint) =>
    printedLabel(checkpoint, sites.nameOf(checkpoint.site_id)),
  );
  const mayCreate = can(role, 'routes.manage');
  const mayPrint = isManager(role) && Boolean(checkpoints.data?.length);
  const importAction = useImportAction('checkpoints');
  const create = () => go('NewCheckpoint');

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      scroll={false}
      actions={
        <>
          {mayPrint && <RoundButton icon={Printer} label={printLabel} onPress={() => setPrinting(true)} />}
          {mayCreate && <RoundButton icon={Add} label={t('new')} variant="accent" onPress={create} />}
        </>
      }
    >
      <PagedList
        query={checkpoints}
        header={
          <FilterBar
            search={{
              placeholder: t('search'),
              value: q,
              onChange: (text) => setFilters({ q: text || undefined }),
            }}
          >
            <SiteChip />
            <Chip
              label={t('archived')}
              selected={Boolean(archived)}
              onPress={() => setFilters({ archived: archived ? undefined : 'true' })}
            />
            <TransferChip kind="checkpoints" />
          </FilterBar>
        }
        row={({ name, site_id, instruction, nfc_uid }) => ({
          title: name,
          icon: Location,
          meta: [!sites.chosen && sites.nameOf(site_id), nfc_uid && t('nfc'), instruction],
        })}
        {...sortable}
        columns={[
          { label: common('name'), sortKey: 'name', cell: ({ name }) => name },
          { label: common('site'), sortKey: 'site', cell: ({ site_id }) => sites.nameOf(site_id) },
          { label: t('instruction'), cell: ({ instruction }) => instruction, flex: 3 },
          { label: t('nfc'), cell: ({ nfc_uid }) => nfc_uid },
        ]}
        onOpen={({ id }) => go('Checkpoint', { id })}
        filtered={Boolean(q ?? archived)}
        onClearFilters={() => setFilters({ q: undefined, archived: undefined })}
        empty={{
          icon: Location,
          title: t('empty.title'),
          message: t('empty.message'),
          action: mayCreate && { label: t('empty.action'), onPress: create },
          otherAction: importAction,
        }}
      />
      {printing && (
        <PrintLabelsSheet
          message={t('print.message')}
          loadLabels={loadLabels}
          onClose={() => setPrinting(false)}
        />
      )}
    </Screen>
  );
}
