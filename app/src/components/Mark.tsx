import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { keyOutline } from '../theme/keyOutline';
import { useTheme } from '../theme/useTheme';

type Props = { size?: number };

/** The Keyround mark: a key whose bow is the ring of a patrol round. */
export function Mark({ size = 80 }: Props) {
  const { colors, inks } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <Rect width={80} height={80} rx={22} fill={colors.accent} />
        <G fill="none" stroke={inks.onAccent} strokeLinecap="round" strokeLinejoin="round">
          <Path d={keyOutline.body} strokeWidth={8} />
          <Path d={keyOutline.teeth} strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}
