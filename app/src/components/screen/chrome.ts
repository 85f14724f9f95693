import { createContext, type ReactNode } from 'react';

/** What the shell puts around every screen, so that no screen has to know of roles or navigators. */
export interface ScreenChrome {
  /** Shown before the title where there is no way back. */
  leading?: ReactNode;
  onBack?: () => void;
  /** Shown after the screen's own actions. */
  trailing?: ReactNode;
  banner?: ReactNode;
  subNavigation?: ReactNode;
  hasTabBar?: boolean;
}

export const ScreenChromeContext = createContext<ScreenChrome>({});

/** The room that a screen keeps free at its foot. A list reaches into it, to scroll under the tab bar. */
export const FootRoomContext = createContext(0);
