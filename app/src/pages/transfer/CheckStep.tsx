import type { ImportOptions } from '@keyround/core/transfer/contract';
import type { ListKind } from '@keyround/core/transfer/fields';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { explainFailure, isRefusal } from '../../api/failure';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Columns } from '../../components/detail/Columns';
import { ListRow } from '../../components/list/ListRow';
import { Screen } from '../../components/screen/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { ColumnsCard } from './ColumnsCard';
import { FaultsCard } from './FaultsCard';
import { PreviewCard } from './PreviewCard';
import { Questions } from './Questions';
import { Steps } from './Steps';
import { sortErrors } from './trialReading';
import type { useImport } from './useImport';

type Props = Pick<ReturnType<typeof useImport>, 'trial' | 'choose' | 'pickFile' | 'save'> & {
  kind: ListKind;
  fileName: string;
  options: ImportOptions;
};

export function CheckStep(props: Props) {
  const { kind, fileName, options, trial, choose, pickFile } = props;
  const t = useTexts('transfer');
  const common = useTexts('common');
  const language = useLanguage();
  const format = useFormat();
  const result = trial.data;
  const rows = result?.layout.rows;

  return (
    <Screen
      title={t(`import.${kind}`)}
      subtitle={t('reassurance')}
      width="wide"
      footer={<NextAction {...props} />}
    >
      <Steps current="check" />
      <Columns aside={result && <ColumnsCard kind={kind} layout={result.layout} onChoose={choose} />}>
        <ListRow
          title={fileName}
          meta={[
            rows !== undefined && t('rows', { count: rows, number: format.number(rows) }),
            result?.layout.sheet,
          ]}
          icon={DocumentText}
          trailing={<Button label={t('change')} variant="link" onPress={pickFile} />}
        />
        {trial.error && (
          <Banner
            tone="danger"
            message={explainFailure(trial.error, language).message}
            action={!isRefusal(trial.error) && { label: common('retry'), onPress: () => choose({}) }}
          />
        )}
        {result && (
          <>
            <Questions kind={kind} result={result} options={options} onChoose={choose} />
            {result.error_count > 0 ? (
              <FaultsCard kind={kind} fileName={fileName} result={result} onChoose={choose} />
            ) : (
              <PreviewCard kind={kind} result={result} />
            )}
          </>
        )}
      </Columns>
    </Screen>
  );
}

/** Always the one thing that there is to do next. */
function NextAction({ trial: { data, isFetching }, pickFile, save }: Props) {
  const t = useTexts('transfer');
  const format = useFormat();
  if (isFetching) return <Button label={t('reading')} variant="quiet" busy onPress={save} />;
  const { open = [], faultCount = 0 } = data ? sortErrors(data) : {};
  if (open.length > 0) return <Button label={t('ask.first')} disabled onPress={save} />;
  const count = data ? data.created + data.updated : 0;
  if (count === 0)
    return (
      <Button
        label={t(faultCount > 0 ? 'choose.again' : 'choose.another')}
        icon={DocumentUpload}
        onPress={pickFile}
      />
    );
  return (
    <Button
      label={t('confirm', { count, number: format.number(count) })}
      icon={TickCircle}
      variant="accent"
      onPress={save}
    />
  );
}
