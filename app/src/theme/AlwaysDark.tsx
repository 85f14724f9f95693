import { useMemo, type ReactNode } from 'react';
import { palettes } from './palette';
import { ThemeContext, useTheme } from './useTheme';

/** For what stands over a camera or a photo, in either scheme. */
export function AlwaysDark({ children }: { children: ReactNode }) {
  const { reducedMotion } = useTheme();
  const theme = useMemo(
    () => ({ ...palettes.dark, scheme: 'dark' as const, reducedMotion }),
    [reducedMotion],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
