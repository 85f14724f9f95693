import type { AssetStatus } from '@keyround/core/assets/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import { textsOf } from '../../i18n/i18n';
import type { Screens } from '../../routes/screen';
import { AssetEditorScreen, NewAssetScreen } from './AssetEditorScreen';
import { AssetScreen } from './AssetScreen';
import { AssetsScreen } from './AssetsScreen';

declare module '../../routes/screen' {
  interface ScreenParams {
    Assets: { q?: string; category?: string; status?: AssetStatus };
    NewAsset: { barcode?: string; nfc_uid?: string };
    Asset: { id: string };
    AssetEditor: { id: string };
  }
}

export const assetScreens = {
  Assets: {
    path: 'assets',
    component: AssetsScreen,
    for: 'assets.read',
    menu: { icon: Box, label: () => textsOf('assets')('title') },
  },
  NewAsset: { path: 'assets/new', component: NewAssetScreen, for: 'assets.manage' },
  Asset: { path: 'assets/:id', component: AssetScreen, for: 'assets.read' },
  AssetEditor: { path: 'assets/:id/edit', component: AssetEditorScreen, for: 'assets.manage' },
} satisfies Screens;
