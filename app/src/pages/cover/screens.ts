import type { ShiftGap } from '@keyround/core/cover/contract';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    ShiftGaps: { reason?: ShiftGap['reason']; user_id?: string };
    ShiftGap: { id: string };
  }
}

export const coverScreens = {
  ShiftGaps: { path: 'cover', component: later('GapsScreen'), for: 'roster.manage' },
  ShiftGap: { path: 'cover/:id', component: later('GapScreen'), for: 'roster.manage' },
} satisfies Screens;
