import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { palettes } from './palette';
import { ThemeContext } from './useTheme';

export type ThemePreference = 'system' | 'light' | 'dark';

type Props = { preference: ThemePreference; children: ReactNode };

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const reducedMotion = useSystemReducedMotion();
  const theme = useMemo(() => ({ ...palettes[scheme], scheme, reducedMotion }), [scheme, reducedMotion]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

function useSystemReducedMotion() {
  // Nothing moves until the system has answered.
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}
