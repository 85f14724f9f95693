import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MB,
  type ImportOptions,
  type ImportResult,
} from '@keyround/core/transfer/contract';
import type { ListKind } from '@keyround/core/transfer/fields';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../domain/device';
import type { PickedDocument } from '../../domain/files';
import { toast } from '../../feedback/toast';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';
import { useWrite } from '../../services/useWrite';
import { useSession } from '../../session/useSession';

/** A file with the choices made about it. Any change gives it a new id, under which it is imported at most once. */
interface Draft {
  id: string;
  file: PickedDocument & { id: string };
  options: ImportOptions;
  /** Of the file that this one corrects, whose answers it has taken over. */
  earlierHeadings?: string;
}

const headingsOf = ({ layout }: ImportResult) => JSON.stringify(layout.columns.map(({ header }) => header));

const spreadsheets = {
  mimeTypes: [
    'text/csv',
    'text/tab-separated-values',
    'text/plain',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  extensions: ['.csv', '.tsv', '.txt', '.xlsx'],
};

/** Takes a file from being chosen to being imported, with a dry run after every choice on the way. */
export function useImport(kind: ListKind) {
  const t = useTexts('transfer');
  const { files, newId } = useDevice();
  const { api } = useSession();
  const { implied } = useSites();
  const write = useWrite();
  const [draft, setDraft] = useState<Draft>();

  const { site_id = implied?.id, role } = draft?.options ?? {};
  const firstOptions = { site_id, role };

  async function tryOut({ id, file, options, earlierHeadings }: Draft, signal: AbortSignal) {
    const result = await api.call(
      'importList',
      { ...options, kind, dry_run: true },
      { file: file.part, signal },
    );
    // The columns have changed, so the answers about them no longer hold.
    if (earlierHeadings && earlierHeadings !== headingsOf(result)) {
      const afresh = { id: newId(), file, options: firstOptions };
      setDraft((current) => (current?.id === id ? afresh : current));
    }
    return result;
  }

  const trial = useQuery({
    queryKey: ['importTrial', draft?.file.id, draft?.id],
    queryFn: ({ signal }) => tryOut(draft as Draft, signal),
    enabled: draft !== undefined,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === draft?.file.id ? last : undefined),
    persister: undefined,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  function choose(options: ImportOptions) {
    if (draft) setDraft({ id: newId(), file: draft.file, options: { ...draft.options, ...options } });
  }

  const saving = useMutation({
    mutationFn: ({ id, file, options }: Draft) =>
      write('importList', { ...options, kind, client_id: id }, { file: file.part }),
    // Someone changed the records since the dry run, so another will show what is wrong now.
    onSuccess: ({ error_count }) => error_count > 0 && choose({}),
    onError: toast.failure,
  });

  async function pickFile() {
    const file = await files.pickDocument(spreadsheets);
    if (!file) return;
    if ((file.bytes ?? 0) > MAX_IMPORT_BYTES) return toast.warning(t('tooLarge', { size: MAX_IMPORT_MB }));
    const corrected = draft &&
      trial.data?.error_count && { options: draft.options, earlierHeadings: headingsOf(trial.data) };
    saving.reset();
    setDraft({ id: newId(), file: { ...file, id: newId() }, ...(corrected || { options: firstOptions }) });
  }

  return {
    draft,
    trial,
    choose,
    pickFile: () => void pickFile().catch(toast.failure),
    save: () => draft && saving.mutate(draft),
    isSaving: saving.isPending,
    outcome: saving.data?.error_count === 0 ? saving.data : undefined,
  };
}
