import type { DateRange } from '@keyround/core/values/dateRange';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { radius } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { RoundButton } from '../RoundButton';
import { Text } from '../Text';
import { rangeInWords, stepped } from './periods';

type Props = { range: DateRange; onChange: (range: DateRange) => void };

export function PeriodStepper({ range, onChange }: Props) {
  const t = useTexts('common');
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon={ArrowLeft2}
        label={t('previous')}
        variant="bare"
        onPress={() => onChange(stepped(range, -1))}
      />
      <Text variant="strong" align="center" aria-live="polite" style={styles.words}>
        {rangeInWords(format, range)}
      </Text>
      <RoundButton
        icon={ArrowRight2}
        label={t('next')}
        variant="bare"
        onPress={() => onChange(stepped(range, 1))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  words: { flexGrow: 1, minWidth: 170 },
}));
