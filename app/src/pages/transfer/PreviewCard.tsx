import type { ImportResult } from '@keyround/core/transfer/contract';
import { fieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { joinMeta } from '../../utils/joinMeta';
import { Counts } from './Counts';
import { FirstFew } from './FirstFew';

type Props = { kind: ListKind; result: ImportResult };

export function PreviewCard({ kind, result }: Props) {
  const t = useTexts('transfer');
  const format = useFormat();
  const { created, updated, layout, preview } = result;
  if (layout.rows === 0) return <Banner message={t('noRows')} />;
  if (created + updated === 0) return <Banner tone="good" message={t('nothingNew')} />;
  const unused = layout.columns
    .filter(({ field, examples }) => !field && examples.length > 0)
    .map(({ header }) => header);

  return (
    <Card title={t('preview')}>
      <Counts result={result} />
      {kind === 'users' && created > 0 && (
        <Banner
          tone="accent"
          icon={Sms}
          message={t('invites', { count: created, number: format.number(created) })}
        />
      )}
      {unused.length > 0 && (
        <Banner tone="neutral" message={t('columns.leftOut', { columns: unused.join(', ') })} />
      )}
      <FirstFew items={preview} total={created + updated}>
        {(record) => <PreviewedRecord {...record} kind={kind} />}
      </FirstFew>
    </Card>
  );
}

function PreviewedRecord({
  kind,
  action,
  title,
  changes,
}: ImportResult['preview'][number] & { kind: ListKind }) {
  const t = useTexts('transfer');
  const language = useLanguage();
  const format = useFormat();

  const lines = changes.map(({ field, before, after }) => {
    const { type, [language]: label } = fieldsOf[kind][field] ?? {};
    function shown(value: string) {
      if (value === '') return t('emptyValue');
      if (type === 'date') return format.date(value);
      return type === 'decimal' ? format.number(value) : value;
    }
    return action === 'create' ? `${label}: ${shown(after)}` : `${label}: ${shown(before)} → ${shown(after)}`;
  });

  return (
    <Stack gap="none">
      <Row align="flex-start">
        <Text variant="row" fill>
          {title}
        </Text>
        <Pill label={t(`action.${action}`)} tone={action === 'create' ? 'good' : 'accent'} />
      </Row>
      <Text variant="meta">{action === 'create' ? joinMeta(lines) : lines.join('\n')}</Text>
    </Stack>
  );
}
