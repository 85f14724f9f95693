import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Ring } from '../../components/charts/Ring';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { latestProgress } from '../../live/useLiveChannel';
import { useTheme } from '../../theme/useTheme';
import { useSignal } from '../../utils/signal';

export function ProgressCard({ clientId }: { clientId: string }) {
  const t = useTexts('transfer');
  const common = useTexts('common');
  const format = useFormat();
  const { colors } = useTheme();
  const latest = useSignal(latestProgress);
  const progress = latest?.client_id === clientId ? latest : undefined;
  const share = progress ? progress.done / progress.total : 0;
  const words = progress
    ? common('partOfWhole', { part: format.number(progress.done), whole: format.number(progress.total) })
    : t('importing.sending');

  return (
    <Card style={styles.card}>
      <Ring share={share} label={words} size={112}>
        {progress ? (
          <Text variant="cardTitle" evenDigits>
            {format.percent(share)}
          </Text>
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )}
      </Ring>
      <Stack gap="tight" align="center">
        <Text variant="cardTitle" heading={2}>
          {t('importing')}
        </Text>
        <Text evenDigits>{words}</Text>
        <Text variant="meta" align="center">
          {t('importing.hint')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: 32 } });
