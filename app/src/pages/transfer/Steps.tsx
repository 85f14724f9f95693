import { View } from 'react-native';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { radius, space } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';

const steps = ['file', 'check', 'import'] as const;

type Props = { current: (typeof steps)[number] };

export function Steps({ current }: Props) {
  const t = useTexts('transfer');
  const styles = useStyles();
  const reached = steps.indexOf(current);
  const label = t('step', { number: reached + 1, total: steps.length, name: t(`step.${current}`) });
  return (
    <View accessible role="img" aria-label={label} style={styles.steps}>
      {steps.map((step, index) => (
        <Stack key={step} gap="tight" fill>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text variant="label" color={step === current ? 'text' : 'secondary'}>
            {t(`step.${step}`)}
          </Text>
        </Stack>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  steps: { flexDirection: 'row', gap: 6, padding: space.tight },
  bar: { height: 5, borderRadius: radius.round, backgroundColor: colors.hairline },
  reached: { backgroundColor: colors.accent },
}));
