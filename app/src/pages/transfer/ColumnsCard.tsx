import type { ImportOptions, Layout } from '@keyround/core/transfer/contract';
import { readableFieldsOf, type ListKind } from '@keyround/core/transfer/fields';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import type { Option } from '../../components/sheet/options';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { height, space } from '../../theme/measures';
import { joinMeta } from '../../utils/joinMeta';
import { remapped } from './trialReading';

type Props = { kind: ListKind; layout: Layout; onChoose: (options: ImportOptions) => void };

type RowProps = Layout['columns'][number] & { options: Option[]; onChange: (field: string | null) => void };

/** Each of the file's columns, and the field that it is read as. */
export function ColumnsCard({ kind, layout, onChoose }: Props) {
  const t = useTexts('transfer');
  const language = useLanguage();
  const options = Object.entries(readableFieldsOf(kind)).map(([value, field]) => ({
    value,
    label: field[language],
  }));
  return (
    <Card style={styles.card}>
      <Stack gap="none">
        <Text variant="strong" heading={2}>
          {t('columns')}
        </Text>
        <Text variant="meta">{t('columns.hint', { row: layout.header_row })}</Text>
      </Stack>
      <Stack gap="none">
        {layout.columns.map((column, index) => (
          <ColumnRow
            key={index}
            {...column}
            options={options}
            onChange={(field) => onChoose(remapped(layout, index, field))}
          />
        ))}
      </Stack>
    </Card>
  );
}

function ColumnRow({ header, field, examples, options, onChange }: RowProps) {
  const t = useTexts('transfer');
  const { open, sheet, summary } = useOptionSheet({
    title: header,
    options,
    chosen: field ? [field] : [],
    none: { label: t('columns.unused'), onPick: () => onChange(null) },
    onPick: onChange,
  });
  const use = summary || t('columns.unused');
  return (
    <>
      <Divider />
      <Tappable aria-label={`${header}: ${use}`} feedback="tint" onPress={open} style={styles.row}>
        <Stack gap="none" fill>
          <Text variant="row" color={field ? 'text' : 'secondary'} numberOfLines={1}>
            {header}
          </Text>
          <Text variant="meta" numberOfLines={1}>
            {joinMeta(examples) || t('columns.empty')}
          </Text>
        </Stack>
        <Pill label={use} tone={field ? 'good' : 'neutral'} />
        <Icon icon={ArrowDown2} size={14} filled />
      </Tappable>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.tight },
  row: {
    minHeight: height.action,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingVertical: space.small,
  },
});
