import { useState, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useSpring } from '../hooks/useSpring';
import { browserOnly } from '../theme/browserOnly';
import { motion } from '../theme/motion';
import { makeStyles, useTheme } from '../theme/useTheme';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  /** `tint` suits a row inside a card, which has no shape of its own to shrink. */
  feedback?: 'spring' | 'tint';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

type ShrinkingProps = Omit<PressableProps, 'style'> & { shrunk: boolean; style: StyleProp<ViewStyle> };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

function SpringPressable({ shrunk, style, ...rest }: ShrinkingProps) {
  const scale = useSpring(shrunk ? motion.pressedScale : 1);
  return <AnimatedPressable {...rest} style={[style, { transform: [{ scale }] }]} />;
}

function EasedPressable({ shrunk, style, ...rest }: ShrinkingProps) {
  const styles = useStyles();
  return <Pressable {...rest} style={[style, styles.eased, shrunk && styles.shrunk]} />;
}

// In a browser, `Animated` writes every style into the element, which is several times as slow to draw.
const ShrinkingPressable = Platform.OS === 'web' ? EasedPressable : SpringPressable;

export function Tappable({
  feedback = 'spring',
  role = 'button',
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...rest
}: Props) {
  const styles = useStyles();
  const { reducedMotion } = useTheme();
  const [pressed, setPressed] = useState(false);
  const [hovered, setHovered] = useState(false);
  const springs = feedback === 'spring';
  const touched = springs
    ? [hovered && !rest['aria-selected'] && styles.hovered, pressed && styles.pressed]
    : (hovered || pressed) && styles.tinted;

  return (
    <ShrinkingPressable
      shrunk={pressed && springs && !reducedMotion}
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
      onPress={() => onPress?.()}
      onPressIn={(event) => {
        setPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setPressed(false);
        onPressOut?.(event);
      }}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.focusRing, style, touched, rest.disabled && styles.disabled]}
    />
  );
}

/** In a browser only buttons answer the space bar by themselves; checkboxes, radios and tabs should too. */
const pressOnSpace = (onPress?: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  },
});

const useStyles = makeStyles(({ colors }) => ({
  // The browser draws the ring, and only for the keyboard. With no width set, phones draw none.
  focusRing: { outlineColor: colors.accent },
  // Fading it would take warning text on its wash under a contrast of 4.5.
  hovered: browserOnly({ filter: 'brightness(0.97)' }),
  pressed: { opacity: 0.76 },
  eased: browserOnly({ transitionProperty: 'transform', transitionDuration: `${motion.pressMs}ms` }),
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  tinted: { backgroundColor: colors.highlight },
  disabled: { opacity: 0.45 },
}));
