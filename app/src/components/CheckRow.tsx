import type { Ref } from 'react';
import { Animated, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSpring } from '../hooks/useSpring';
import { height, radius, space } from '../theme/measures';
import { makeStyles, useTheme } from '../theme/useTheme';
import { joinMeta, type Meta } from '../utils/joinMeta';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  role: 'checkbox' | 'radio' | 'switch';
  label: string;
  meta?: Meta;
  icon?: Glyph;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  ref?: Ref<View>;
};

const THUMB_TRAVEL_PT = 20;

/** A row that is one checkbox, radio or switch, so that all of it can be tapped. */
export function CheckRow({ label, meta, icon, checked, ...control }: Props) {
  const styles = useStyles();
  const { inks } = useTheme();
  const detail = joinMeta(meta);
  return (
    <Tappable {...control} aria-checked={checked} style={styles.row}>
      {icon && <Icon icon={icon} />}
      <Stack gap="none" fill>
        <Text variant="row">{label}</Text>
        {detail ? <Text variant="meta">{detail}</Text> : null}
      </Stack>
      {control.role === 'switch' ? (
        <Toggle on={checked} />
      ) : (
        <View
          aria-hidden
          style={[styles.box, control.role === 'radio' && styles.round, checked && styles.checked]}
        >
          {checked && (
            <Svg width={14} height={14} viewBox="0 0 14 14">
              <Path
                d="m2.5 7.5 3 3 6-7"
                fill="none"
                stroke={inks.onAccent}
                strokeWidth={2.2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          )}
        </View>
      )}
    </Tappable>
  );
}

function Toggle({ on }: { on: boolean }) {
  const styles = useStyles();
  const translateX = useSpring(on ? THUMB_TRAVEL_PT : 0);
  return (
    <View style={[styles.track, on && styles.checked]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, inks }) => ({
  row: {
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.small,
    borderRadius: space.small,
    outlineOffset: -1,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  track: {
    width: 30 + THUMB_TRAVEL_PT,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: inks.onMain },
}));
