import { MAX_IMPORT_MB, MAX_IMPORT_ROWS } from '@keyround/core/transfer/contract';
import { fieldsOf, isNeeded, type ListKind } from '@keyround/core/transfer/fields';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row, Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { Well } from '../../components/Well';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage, useTexts } from '../../i18n/useTexts';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { useListDownload } from './useDownloads';

type Props = { kind: ListKind; onPick: () => void };

export function FileStep({ kind, onPick }: Props) {
  const t = useTexts('transfer');
  const language = useLanguage();
  const format = useFormat();
  const styles = useStyles();
  const template = useListDownload('getImportTemplate', kind);

  const group = (title: string, needed: boolean) => (
    <Stack gap="tight">
      <Text variant="overline">{title}</Text>
      <Row gap="tight" wrap>
        {Object.values(fieldsOf[kind])
          .filter((field) => isNeeded(field) === needed)
          .map((field) => (
            <Pill key={field.en} label={field[language]} tone={needed ? 'accent' : 'neutral'} />
          ))}
      </Row>
    </Stack>
  );

  return (
    <>
      <Tappable onPress={onPick} style={styles.picker}>
        <Well icon={DocumentUpload} size={64} />
        <Stack gap="tight" align="center">
          <Text variant="cardTitle">{t('choose')}</Text>
          <Text color="secondary" align="center">
            {t('choose.hint')}
          </Text>
          <Text variant="meta" align="center">
            {t('choose.limits', { size: MAX_IMPORT_MB, rows: format.number(MAX_IMPORT_ROWS) })}
          </Text>
        </Stack>
      </Tappable>
      <Card title={t('expected')}>
        {group(t('expected.needed'), true)}
        {group(t('expected.optional'), false)}
        <Text variant="small" color="secondary">
          {t(`rule.${kind}`)}
        </Text>
        <Button
          label={t('template')}
          icon={DocumentDownload}
          variant="quiet"
          compact
          busy={template.busy}
          onPress={template.run}
        />
      </Card>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: {
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.inset,
    paddingVertical: 32,
    borderRadius: radius.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
