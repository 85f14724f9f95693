import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../theme/useTheme';

/** A scroller's `refreshControl`. It spins for a pull only, not for refetches in the background. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = () => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
