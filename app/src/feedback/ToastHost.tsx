import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastPosition } from 'react-native-toast-message';
import { toneIcons } from '../components/Banner';
import { Text } from '../components/Text';
import { Well } from '../components/Well';
import { contentWidth, height, radius, space } from '../theme/measures';
import type { Tone } from '../theme/palette';
import { makeStyles } from '../theme/useTheme';
import { showCurrentToast } from './toast';

type NoteProps = ToastConfigParams<{ tone: Tone }>;

// The library draws its `success` type while idle.
const toastTypes = { note: (props: NoteProps) => <Note {...props} />, success: () => null };

/** Nothing can be drawn over a modal, so each sheet holds a host too, and hands its toast on when it closes. */
export function ToastHost({ position }: { position: ToastPosition }) {
  const insets = useSafeAreaInsets();
  useEffect(() => showCurrentToast, []);
  return (
    <Toast
      config={toastTypes}
      position={position}
      topOffset={insets.top + space.gap}
      bottomOffset={Math.max(insets.bottom, space.inset) + height.tabBar + space.gap}
      swipeable={false}
    />
  );
}

function Note({ text1, isVisible, props: { tone } }: NoteProps) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View role="alert" style={styles.note}>
      <Well icon={toneIcons[tone]} tone={tone} size={36} />
      <Text variant="value">{text1}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  note: {
    // It may lie over the SOS button, which must stay within reach.
    pointerEvents: 'none',
    maxWidth: contentWidth.narrow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    marginHorizontal: space.gutter,
    padding: 10,
    paddingRight: space.gutter,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
}));
