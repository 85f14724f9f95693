import type { ImportResult } from '@keyround/core/transfer/contract';
import type { ListKind } from '@keyround/core/transfer/fields';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import RowVertical from 'iconsax-react-nativejs/dist/esm/RowVertical';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Menu, MenuItem } from '../../components/detail/Menu';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { useTexts } from '../../i18n/useTexts';
import { goInstead } from '../../routes/navigate';
import { useSites } from '../../services/sites';
import { useAssetLooks } from '../assets/assetLooks';
import { printedLabel } from '../checkpoints/printedLabel';
import { PrintLabelsSheet } from '../tags/PrintLabelsSheet';
import { useListedLabels } from '../tags/useListedLabels';
import { Counts } from './Counts';

type Props = { kind: ListKind; outcome: ImportResult; siteId?: string; onAnother: () => void };

const listScreens = {
  assets: 'Assets',
  parts: 'Parts',
  users: 'People',
  checkpoints: 'Checkpoints',
  'pm-plans': 'PmPlans',
} as const;

/** What was done, and the next steps towards a first patrol. */
export function Finished({ kind, outcome, siteId, onAnother }: Props) {
  const t = useTexts('transfer');
  const namesSites = outcome.layout.columns.some(({ field }) => field === 'site_id');
  const list = kind === 'users' && outcome.created > 0 ? 'Invites' : listScreens[kind];
  return (
    <>
      <SummaryCard title={t('done')} icon={TickCircle} tone="good">
        <Counts result={outcome} />
        {(kind === 'assets' || kind === 'checkpoints') && outcome.created > 0 && (
          <PrintLabels kind={kind} siteId={namesSites ? undefined : siteId} />
        )}
      </SummaryCard>
      <Menu>
        <MenuItem label={t('done.list')} icon={RowVertical} onPress={() => goInstead(list)} />
        {kind === 'checkpoints' && (
          <MenuItem label={t('done.route')} icon={Routing} onPress={() => goInstead('NewRoute')} />
        )}
        <MenuItem label={t('done.another')} icon={DocumentUpload} onPress={onAnother} />
      </Menu>
    </>
  );
}

function PrintLabels({ kind, siteId }: Pick<Props, 'kind' | 'siteId'>) {
  const t = useTexts('transfer');
  const tags = useTexts('tags');
  const common = useTexts('common');
  const { nameOf } = useSites();
  const [isOpen, setOpen] = useState(false);
  const ofAssets = useListedLabels('listAssets', { site_id: siteId }, useAssetLooks().labelOf);
  const ofCheckpoints = useListedLabels('listCheckpoints', { site_id: siteId }, (checkpoint) =>
    printedLabel(checkpoint, nameOf(checkpoint.site_id)),
  );
  return (
    <>
      <Button label={tags('printLabels')} icon={Printer} onPress={() => setOpen(true)} />
      {isOpen && (
        <PrintLabelsSheet
          message={t('done.labels', { place: nameOf(siteId) || common('allSites') })}
          loadLabels={kind === 'assets' ? ofAssets : ofCheckpoints}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
