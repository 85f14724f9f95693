import type { ListKind } from '@keyround/core/transfer/fields';
import type { Screens } from '../../routes/screen';
import { ImportScreen } from './ImportScreen';
import { TransferScreen } from './TransferScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Transfer: undefined;
    Import: { kind: ListKind };
  }
}

export const transferScreens = {
  Transfer: { path: 'import-export', component: TransferScreen, for: 'organization.manage' },
  Import: { path: 'import/:kind', component: ImportScreen, for: 'organization.manage' },
} satisfies Screens;
