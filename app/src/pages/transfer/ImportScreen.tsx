import { isListKind, type ListKind } from '@keyround/core/transfer/fields';
import { Screen } from '../../components/screen/Screen';
import { useTexts } from '../../i18n/useTexts';
import { useParams } from '../../routes/navigate';
import { CheckStep } from './CheckStep';
import { FileStep } from './FileStep';
import { Finished } from './Finished';
import { ProgressCard } from './ProgressCard';
import { Steps } from './Steps';
import { TransferScreen } from './TransferScreen';
import { useImport } from './useImport';

export function ImportScreen() {
  const [{ kind }] = useParams<'Import'>();
  return isListKind(kind) ? <Import key={kind} kind={kind} /> : <TransferScreen />;
}

function Import({ kind }: { kind: ListKind }) {
  const t = useTexts('transfer');
  const importing = useImport(kind);
  const { draft, outcome } = importing;
  const title = t(`import.${kind}`);

  if (!draft) {
    return (
      <Screen title={title} subtitle={t('reassurance')}>
        <Steps current="file" />
        <FileStep kind={kind} onPick={importing.pickFile} />
      </Screen>
    );
  }
  if (!outcome && !importing.isSaving)
    return <CheckStep {...importing} kind={kind} fileName={draft.file.name} options={draft.options} />;
  return (
    <Screen title={title} subtitle={draft.file.name}>
      <Steps current="import" />
      {outcome ? (
        <Finished
          kind={kind}
          outcome={outcome}
          siteId={draft.options.site_id}
          onAnother={importing.pickFile}
        />
      ) : (
        <ProgressCard clientId={draft.id} />
      )}
    </Screen>
  );
}
