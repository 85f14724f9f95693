import type { ImportOptions, ImportResult } from '@keyround/core/transfer/contract';
import { fieldsOf, isNeeded, type ListKind } from '@keyround/core/transfer/fields';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { Button } from '../../components/Button';
import { SummaryCard } from '../../components/detail/SummaryCard';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDevice } from '../../domain/device';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { useAction } from '../../services/useWrite';
import { FirstFew } from './FirstFew';
import { remapped, sortErrors } from './trialReading';

type Props = {
  kind: ListKind;
  fileName: string;
  result: ImportResult;
  onChoose: (options: ImportOptions) => void;
};

const WORTH_SAVING_FROM = 10;

export function FaultsCard({ kind, fileName, result, onChoose }: Props) {
  const t = useTexts('transfer');
  const format = useFormat();
  const { files } = useDevice();
  const { faults, faultCount } = sortErrors(result);
  const saveList = useAction(() =>
    files.save({
      name: `${fileName}.txt`,
      mimeType: 'text/plain',
      content: faults.map(({ row, message }) => `${t('row', { row })}\t${message}\r\n`).join(''),
    }),
  );
  if (faultCount === 0) return null;

  const dispensable = result.layout.columns.flatMap(({ header, field }, index) => {
    const declared = fieldsOf[kind][field ?? ''];
    return declared && !isNeeded(declared) && faults.some((fault) => fault.field === field)
      ? { header, index }
      : [];
  });

  return (
    <SummaryCard
      title={t('errors.title', { count: faultCount, number: format.number(faultCount) })}
      meta={t('errors.message')}
      icon={Danger}
      tone="danger"
    >
      <FirstFew items={faults} total={faultCount}>
        {({ row, message }) => (
          <Row align="flex-start" gap="small">
            <Pill label={t('row', { row })} tone="danger" />
            <Text variant="small" fill selectable>
              {message}
            </Text>
          </Row>
        )}
      </FirstFew>
      {dispensable.map(({ header, index }) => (
        <Button
          key={index}
          label={t('errors.leaveOut', { column: header })}
          variant="quiet"
          compact
          onPress={() => onChoose(remapped(result.layout, index, null))}
        />
      ))}
      {faultCount >= WORTH_SAVING_FROM && (
        <Button label={t('errors.all')} variant="quiet" compact onPress={saveList.run} />
      )}
    </SummaryCard>
  );
}
