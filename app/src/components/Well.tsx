import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/useTheme';
import { Icon, type Glyph } from './Icon';

type Props = { icon: Glyph; tone?: Tone; size?: number };

/** A tinted tile that holds an icon. */
export function Well({ icon, tone = 'accent', size = 40 }: Props) {
  const { washes } = useTheme();
  return (
    <View
      style={[
        styles.well,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: washes[tone] },
      ]}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({ well: { alignItems: 'center', justifyContent: 'center' } });
