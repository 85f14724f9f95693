import { View } from 'react-native';
import { radius } from '../theme/measures';
import { makeStyles } from '../theme/useTheme';
import { Text } from './Text';

type Props = { name: string; size?: number };

function initialsOf(name: string) {
  const letters = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, size = 48 }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="strong"
        color="onMain"
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.main,
  },
}));
