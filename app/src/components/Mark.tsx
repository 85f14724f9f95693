import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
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
          <Circle cx={48} cy={32} r={11.5} strokeWidth={8} />
          <Path d="M39 41 21 59" strokeWidth={8} />
          <Path d="m22.5 58.5 5 5M31 50l4.5 4.5" strokeWidth={6} />
        </G>
      </Svg>
    </View>
  );
}
