import type { ListKind } from '@keyround/core/transfer/fields';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/sheet/Sheet';
import { useTexts } from '../../i18n/useTexts';
import { go } from '../../routes/navigate';
import { useListDownload } from './useDownloads';

type Props = { kind: ListKind; onClose: () => void };

export function TransferSheet({ kind, onClose }: Props) {
  const t = useTexts('transfer');
  const exporting = useListDownload('exportList', kind);
  function startImport() {
    onClose();
    go('Import', { kind });
  }
  return (
    <Sheet title={t(`list.${kind}`)} message={t(`rule.${kind}`)} onClose={onClose}>
      <Button label={t('fromSpreadsheet')} icon={DocumentUpload} onPress={startImport} />
      <Button
        label={t('asCsv')}
        icon={DocumentDownload}
        variant="quiet"
        busy={exporting.busy}
        onPress={exporting.run}
      />
    </Sheet>
  );
}
