import type { ListKind } from '@keyround/core/transfer/fields';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Transfer: undefined;
    Import: { kind: ListKind };
  }
}

export const transferScreens = {
  Transfer: { path: 'import-export', component: later('TransferScreen'), for: 'organization.manage' },
  Import: { path: 'import/:kind', component: later('ImportScreen'), for: 'organization.manage' },
} satisfies Screens;
