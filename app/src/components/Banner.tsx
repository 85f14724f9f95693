import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { height, radius, space } from '../theme/measures';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { Button, type Action } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

type Props = {
  message: string;
  title?: string;
  /** A lesser line under the message. */
  note?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action | false;
  trailing?: ReactNode;
};

export const toneIcons: Record<Tone, Glyph> = {
  neutral: InfoCircle,
  accent: InfoCircle,
  good: TickCircle,
  warning: Danger,
  danger: Danger,
};

export function Banner({ message, title, note, tone = 'warning', icon, action, trailing }: Props) {
  const { washes, colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: washes[tone], borderColor: colors.highlight }]}
    >
      <Icon icon={icon ?? toneIcons[tone]} color={tone} size={18} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'meta' : 'label'} color={tone}>
          {message}
        </Text>
        {note ? (
          <Text variant="meta" color={tone}>
            {note}
          </Text>
        ) : null}
      </View>
      {trailing}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="link" color={tone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: height.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  words: { flex: 1, paddingVertical: 10 },
  action: { maxWidth: '45%', marginRight: -space.small },
});
