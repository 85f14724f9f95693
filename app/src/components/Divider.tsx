import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../theme/useTheme';

export function Divider() {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
