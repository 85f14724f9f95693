import { View } from 'react-native';
import { radius } from '../../theme/measures';
import { makeStyles } from '../../theme/useTheme';
import { Text } from '../Text';
import type { SceneMark } from './scene';

/** Every mark is centred in a square of this side, so that a map can place it without measuring. */
export const MARK_BOX_PX = 28;

export function MapMark({ mark: { size, fill, label, ink } }: { mark: SceneMark }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.box}>
      <View style={[styles.dot, { width: size, height: size, backgroundColor: fill }]}>
        <Text variant="pill" color={ink} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { width: MARK_BOX_PX, height: MARK_BOX_PX, alignItems: 'center', justifyContent: 'center' },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.paper,
  },
}));
