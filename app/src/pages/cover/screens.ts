import type { ShiftGap } from '@keyround/core/cover/contract';
import type { Screens } from '../../routes/screen';
import { GapScreen } from './GapScreen';
import { GapsScreen } from './GapsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    ShiftGaps: { reason?: ShiftGap['reason']; user_id?: string };
    ShiftGap: { id: string };
  }
}

export const coverScreens = {
  ShiftGaps: { path: 'cover', component: GapsScreen, for: 'roster.manage' },
  ShiftGap: { path: 'cover/:id', component: GapScreen, for: 'roster.manage' },
} satisfies Screens;
