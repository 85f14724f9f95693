import type { ListKind } from '@keyround/core/transfer/fields';
import { useDevice } from '../../domain/device';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { useDownload } from '../../services/useDownload';
import { useAction } from '../../services/useWrite';
import { useMember } from '../../session/useSession';
import { wallClock } from '../../utils/wallClock';

function useDatedName() {
  const { clock } = useDevice();
  const { timezone } = useMember().organization;
  return (name: string) => `${name} ${wallClock(clock.now(), timezone).date}`;
}

export function useListDownload(endpoint: 'exportList' | 'getImportTemplate', kind: ListKind) {
  const title = useTexts('transfer')(`list.${kind}`);
  const language = useLanguage();
  const download = useDownload();
  const dated = useDatedName();
  return useAction(() =>
    download(
      endpoint,
      { kind, language },
      { name: `${endpoint === 'exportList' ? dated(title) : title}.csv`, mimeType: 'text/csv' },
    ),
  );
}

export function useArchiveDownload() {
  const download = useDownload();
  const dated = useDatedName();
  return useAction(() =>
    download('exportOrganization', {}, { name: `${dated('Keyround')}.zip`, mimeType: 'application/zip' }),
  );
}
