import { isManager } from '@keyround/core/access/roles';
import { checkpointSorts } from '@keyround/core/checkpoints/contract';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { RoundButton } from '../../components/RoundButton';
import { useTexts } from '../../i18n/useTexts';
import { go, useParams } from '../../routes/navigate';
import { useToggle } from '../../routes/useFilters';
import { useSort } from '../../routes/useSort';
import { useSites } from '../../services/sites';
import { usePages } from '../../services/useRead';
import { useCan, useMember } from '../../session/useSession';
import { CatalogueScreen } from '../CatalogueScreen';
import { SiteChip } from '../sites/SiteChip';
import { PrintLabelsSheet } from '../tags/PrintLabelsSheet';
import { useListedLabels } from '../tags/useListedLabels';
import { printedLabel } from './printedLabel';

export function CheckpointsScreen() {
  const t = useTexts('checkpoints');
  const common = useTexts('common');
  const printLabel = useTexts('tags')('printLabels');
  const sites = useSites();
  const { role } = useMember();
  const [{ q, archived }] = useParams<'Checkpoints'>();
  const onlyArchived = useToggle('archived');
  const [printing, setPrinting] = useState(false);
  const filters = { q, archived, site_id: sites.chosen?.id };
  const { order, sortable } = useSort(checkpointSorts);
  const checkpoints = usePages('listCheckpoints', { ...filters, ...order });
  const loadLabels = useListedLabels('listCheckpoints', filters, (checkpoint) =>
    printedLabel(checkpoint, sites.nameOf(checkpoint.site_id)),
  );
  const mayCreate = useCan('routes.manage');
  const mayPrint = isManager(role) && Boolean(checkpoints.data?.length);

  return (
    <>
      <CatalogueScreen
        texts="checkpoints"
        subtitle={t('subtitle')}
        icon={Location}
        query={checkpoints}
        onCreate={mayCreate && (() => go('NewCheckpoint'))}
        importedAs="checkpoints"
        actions={
          mayPrint && <RoundButton icon={Printer} label={printLabel} onPress={() => setPrinting(true)} />
        }
        chips={
          <>
            <SiteChip />
            <Chip label={t('archived')} {...onlyArchived} />
          </>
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
      />
      {printing && (
        <PrintLabelsSheet
          message={t('print.message')}
          loadLabels={loadLabels}
          onClose={() => setPrinting(false)}
        />
      )}
    </>
  );
}
