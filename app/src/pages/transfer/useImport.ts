import { MAX_IMPORT_BYTES, MAX_IMPORT_MB, type ImportOptions } from '@keyround/core/transfer/contract';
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
}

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
  const { chosen } = useSites();
  const write = useWrite();
  const [draft, setDraft] = useState<Draft>();

  const trial = useQuery({
    queryKey: ['importTrial', draft?.file.id, draft?.id],
    queryFn: ({ signal }) =>
      api.call('importList', { ...draft?.options, kind, dry_run: true }, { file: draft?.file.part, signal }),
    enabled: draft !== undefined,
    placeholderData: (last, lastQuery) => (lastQuery?.queryKey[1] === draft?.file.id ? last : undefined),
    persister: undefined,
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  function choose(options: ImportOptions) {
    if (draft) setDraft({ ...draft, id: newId(), options: { ...draft.options, ...options } });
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
    // Answers about the last file's columns may not hold for this one's.
    const { site_id = chosen?.id, role } = draft?.options ?? {};
    saving.reset();
    setDraft({ id: newId(), file: { ...file, id: newId() }, options: { site_id, role } });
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
