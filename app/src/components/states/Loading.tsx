import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTexts } from '../../i18n/useTexts';
import { useTheme } from '../../theme/useTheme';

export function Loading() {
  const t = useTexts('common');
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { paddingVertical: 48 } });
