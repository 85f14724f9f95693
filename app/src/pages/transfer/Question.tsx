import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { Option, OptionValue } from '../../components/sheet/options';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/useTexts';
import { space } from '../../theme/measures';
import { useTheme } from '../../theme/useTheme';

type Props<Value extends OptionValue> = {
  title: string;
  hint?: string;
  options: Option<Value>[];
  /** Without one the card stands out, since the import waits for it. */
  answer?: NoInfer<Value>;
  onAnswer: (value: NoInfer<Value>) => void;
};

const MAX_CHIPS = 6;

export function Question<Value extends OptionValue>({
  title,
  hint,
  options,
  answer,
  onAnswer,
}: Props<Value>) {
  const common = useTexts('common');
  const { colors } = useTheme();
  const { open, sheet, summary } = useOptionSheet({
    title,
    options,
    chosen: answer === undefined ? [] : [answer],
    onPick: onAnswer,
  });
  return (
    <Card style={[styles.card, { borderColor: answer === undefined ? colors.accent : colors.card }]}>
      <Stack gap="none">
        <Text variant="strong" heading={2}>
          {title}
        </Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Stack>
      {options.length > MAX_CHIPS ? (
        <Row>
          <Chip
            label={summary || common('choose')}
            selected={answer !== undefined}
            opensSheet
            inCard
            onPress={open}
          />
        </Row>
      ) : (
        <View role="radiogroup" aria-label={title} style={styles.chips}>
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              selected={value === answer}
              inCard
              onPress={() => onAnswer(value)}
            />
          ))}
        </View>
      )}
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, padding: space.inset - 1.5 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});
