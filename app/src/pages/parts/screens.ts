import type { PartSort } from '@keyround/core/parts/contract';
import Box1 from 'iconsax-react-nativejs/dist/esm/Box1';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { NewPartScreen, PartEditorScreen } from './PartEditorScreen';
import { PartScreen } from './PartScreen';
import { PartsScreen } from './PartsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Parts: { q?: string; low_stock?: 'true'; archived?: 'true'; sort?: PartSort; direction?: 'asc' | 'desc' };
    NewPart: undefined;
    Part: { id: string };
    PartEditor: { id: string };
  }
}

export const partScreens = {
  Parts: {
    path: 'parts',
    component: PartsScreen,
    for: 'parts.read',
    menu: { icon: Box1, label: () => textsOf('parts')('title') },
  },
  NewPart: { path: 'parts/new', component: NewPartScreen, for: 'parts.manage' },
  Part: { path: 'parts/:id', component: PartScreen, for: 'parts.read' },
  PartEditor: { path: 'parts/:id/edit', component: PartEditorScreen, for: 'parts.manage' },
} satisfies Screens;
