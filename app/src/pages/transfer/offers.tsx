import type { ListKind } from '@keyround/core/transfer/fields';
import ArrowSwapVertical from 'iconsax-react-nativejs/dist/esm/ArrowSwapVertical';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useCan } from '../../session/useSession';
import { TransferSheet } from './TransferSheet';

// How a list offers its import and export, to those who may.

export function useImportAction(kind: ListKind | undefined) {
  const label = useTexts('transfer')('fromSpreadsheet');
  return (
    useCan('organization.manage') &&
    kind !== undefined && { label, icon: DocumentUpload, onPress: () => go('Import', { kind }) }
  );
}

export function TransferChip({ kind }: { kind: ListKind }) {
  const t = useTexts('transfer');
  const [isOpen, setOpen] = useState(false);
  if (!useCan('organization.manage')) return null;
  return (
    <>
      <Chip label={t('chip')} icon={ArrowSwapVertical} opensSheet onPress={() => setOpen(true)} />
      {isOpen && <TransferSheet kind={kind} onClose={() => setOpen(false)} />}
    </>
  );
}
