import type { ImportResult } from '@keyround/core/transfer/contract';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { useTexts } from '../../i18n/useTexts';
import { radius, space } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';

const figures = [
  ['created', 'good'],
  ['updated', 'accent'],
  ['unchanged', 'neutral'],
] as const;

export function Counts({ result }: { result: ImportResult }) {
  const t = useTexts('transfer');
  const format = useFormat();
  const { washes } = useTheme();
  return (
    <Row gap="small" align="stretch" wrap>
      {figures.map(([figure, ownTone]) => {
        const tone = result[figure] > 0 ? ownTone : 'neutral';
        return (
          <View key={figure} accessible style={[styles.count, { backgroundColor: washes[tone] }]}>
            <Text variant="compactTitle" color={tone} evenDigits>
              {format.number(result[figure])}
            </Text>
            <Text variant="label" color={tone}>
              {t(`count.${figure}`)}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    flexGrow: 1,
    flexBasis: 76,
    alignItems: 'center',
    paddingVertical: space.small,
    borderRadius: radius.well,
  },
});
