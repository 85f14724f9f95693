import type { Icon as Iconsax } from 'iconsax-react-nativejs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlayered } from '../theme/browserOnly';
import type { Ink } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

/** The default export of `iconsax-react-nativejs/dist/esm/<Name>`. */
export type Glyph = Iconsax;

type Props = { icon: Glyph; color?: Ink; size?: number; filled?: boolean };

/** Decoration: the control or row around it carries the name. */
export const Icon = memo(function Icon({ icon: Shape, color = 'secondary', size = 20, filled }: Props) {
  const { inks } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Shape size={size} color={inks[color]} variant={filled ? 'Bold' : 'Linear'} />
    </View>
  );
});

const styles = StyleSheet.create({ frame: unlayered });
