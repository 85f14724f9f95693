import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlayered } from '../theme/browserOnly';
import type { Tone } from '../theme/palette';
import { makeStyles, styleForEach } from '../theme/useTheme';
import { cached } from '../utils/cached';
import { Icon, type Glyph } from './Icon';

type Props = { icon: Glyph; tone?: Tone; size?: number };

/** A tinted tile that holds an icon. */
export const Well = memo(function Well({ icon, tone = 'accent', size = 40 }: Props) {
  return (
    <View style={[shapeOf(size).well, useWashes()[tone]]}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
});

const useWashes = makeStyles(({ washes }) =>
  styleForEach(washes, (backgroundColor) => ({ backgroundColor })),
);

const shapeOf = cached((size: number) =>
  StyleSheet.create({
    well: {
      ...unlayered,
      width: size,
      height: size,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: size * 0.3,
    },
  }),
);
