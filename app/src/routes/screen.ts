import type { Permission } from '@keyround/core/access/permissions';
import type { ComponentType } from 'react';
import type { Glyph } from '../components/Icon';

/**
 * Each screen's parameters. A feature adds its own, in its `screens.ts`. They are all text, because they live in the
 * URL: those that the path doesn't name stand in its query.
 */
export interface ScreenParams {
  Profile: undefined;
}

/** Parameters that any screen may have. It reads them with `useSites` and `useSort`, and never among its own. */
export interface SharedParams {
  /** A site's id, or `all`. */
  site?: string;
  sort?: string;
  direction?: string;
}

export type ScreenName = keyof ScreenParams;

export interface ScreenEntry {
  path: string;
  component: ComponentType;
  /** Who can open it: a permission, any `member`, a `visitor` who is signed out, or `anyone` at all. */
  for: Permission | 'member' | 'visitor' | 'anyone';
  /** For a screen that `menus.ts` lists. */
  menu?: { icon: Glyph; label: () => string };
}

export type Screens = Partial<Record<ScreenName, ScreenEntry>>;
