import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useState } from 'react';
import { ActivityIndicator, Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { height, radius, space } from '../../../theme/measures';
import { motion } from '../../../theme/motion';
import { makeStyles, useTheme } from '../../../theme/useTheme';

type Props = {
  label: string;
  'aria-label': string;
  busy: boolean;
  /** After a whole slide, or a screen reader's action. */
  onSlide: () => void;
  /** A tap or a key, for those who cannot drag. A pocket taps too, so this should ask first. */
  onTap: () => void;
};

const THUMB_PT = height.action;
const RIM_PT = 3;
const FAR_ENOUGH = 0.7;

export function SlideToStart({ label, busy, onSlide, onTap, ...rest }: Props) {
  const styles = useStyles();
  const { inks, reducedMotion } = useTheme();
  const [offset] = useState(() => new Animated.Value(0));
  const [travel, setTravel] = useState<number>(THUMB_PT);

  const slide = Gesture.Pan()
    .runOnJS(true)
    .enabled(!busy)
    .activeOffsetX([-6, 6])
    .onUpdate(({ translationX }) => offset.setValue(Math.min(travel, Math.max(0, translationX))))
    .onEnd(({ translationX }, released) => released && translationX >= travel * FAR_ENOUGH && onSlide())
    .onFinalize(() =>
      reducedMotion ? offset.setValue(0) : Animated.spring(offset, { ...motion.spring, toValue: 0 }).start(),
    );
  const tap = Gesture.Tap().runOnJS(true).enabled(!busy).onStart(onTap);
  const fading = offset.interpolate({ inputRange: [0, travel * FAR_ENOUGH], outputRange: [1, 0] });

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setTravel(Math.max(THUMB_PT, nativeEvent.layout.width - THUMB_PT - 2 * RIM_PT))
      }
    >
      <Tappable
        {...rest}
        aria-busy={busy}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={busy ? undefined : onSlide}
        onPress={busy ? undefined : onTap}
        style={styles.track}
      >
        <Animated.View style={{ opacity: fading }}>
          <Text variant="strong" color="onAccent" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Animated.View>
      </Tappable>
      <GestureDetector gesture={Gesture.Race(slide, tap)}>
        <Animated.View aria-hidden style={[styles.thumb, { transform: [{ translateX: offset }] }]}>
          {busy ? (
            <ActivityIndicator color={inks.onAccent} />
          ) : (
            <Icon icon={ArrowRight2} color="onAccent" size={24} />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: THUMB_PT + 2 * RIM_PT,
    justifyContent: 'center',
    paddingLeft: THUMB_PT + space.small,
    paddingRight: space.section,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    outlineOffset: 2,
  },
  thumb: {
    position: 'absolute',
    top: RIM_PT,
    left: RIM_PT,
    width: THUMB_PT,
    height: THUMB_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
}));
