import { textsOf } from '../../i18n/i18n';
import { later, laterIcon } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Parts: { q?: string; low_stock?: 'true'; archived?: 'true' };
    NewPart: undefined;
    Part: { id: string };
    PartEditor: { id: string };
  }
}

export const partScreens = {
  Parts: {
    path: 'parts',
    component: later('PartsScreen'),
    for: 'parts.read',
    menu: { icon: laterIcon('Box1Icon'), label: () => textsOf('shell')('menu.parts') },
  },
  NewPart: { path: 'parts/new', component: later('NewPartScreen'), for: 'parts.manage' },
  Part: { path: 'parts/:id', component: later('PartScreen'), for: 'parts.read' },
  PartEditor: { path: 'parts/:id/edit', component: later('PartEditorScreen'), for: 'parts.manage' },
} satisfies Screens;
