import { Tappable } from '@keyround/app/src/components/Tappable';
import { Text } from '@keyround/app/src/components/Text';
import { height, radius, space } from '@keyround/app/src/theme/measures';
import { typeface, typography } from '@keyround/app/src/theme/typography';
import { makeStyles, useTheme } from '@keyround/app/src/theme/useTheme';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useSetting, type Setting } from '../setting';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text variant="overline">{title}</Text>
      <View style={styles.wrap}>{children}</View>
    </View>
  );
}

export function Option({ label, chosen, onPress }: { label: string; chosen?: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Tappable onPress={onPress} hitSlop={space.tight} style={[styles.option, chosen && styles.chosen]}>
      <Text variant="label" color={chosen ? 'onAccent' : 'text'}>
        {label}
      </Text>
    </Tappable>
  );
}

export function Options<Value extends string>({
  setting,
  labels,
}: {
  setting: Setting<Value>;
  labels: Record<Value, string>;
}) {
  const current = useSetting(setting);
  return (Object.keys(labels) as Value[]).map((value) => (
    <Option key={value} label={labels[value]} chosen={value === current} onPress={() => setting.set(value)} />
  ));
}

export function Entry({ label, onChange }: { label: string; onChange: (text: string) => void }) {
  const styles = useStyles();
  const { inks } = useTheme();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={inks.secondary}
      autoCapitalize="none"
      onChangeText={onChange}
      style={styles.entry}
    />
  );
}

const useStyles = makeStyles(({ colors, inks }) => ({
  group: { gap: space.small },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  option: {
    maxWidth: '100%',
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    borderRadius: radius.well,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: colors.accent },
  entry: {
    ...typeface,
    ...typography.input,
    width: '100%',
    height: height.touch,
    paddingHorizontal: space.gap,
    borderRadius: radius.well,
    color: inks.text,
    backgroundColor: colors.page,
  },
}));
