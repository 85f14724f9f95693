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

// Not under /assets, where the bundler keeps the app's own files.
export const assetScreens = {
  Assets: {
    path: 'equipment',
    component: AssetsScreen,
    for: 'assets.read',
    menu: { icon: Box, label: () => textsOf('assets')('title') },
  },
  NewAsset: { path: 'equipment/new', component: NewAssetScreen, for: 'assets.manage' },
  Asset: { path: 'equipment/:id', component: AssetScreen, for: 'assets.read' },
  AssetEditor: { path: 'equipment/:id/edit', component: AssetEditorScreen, for: 'assets.manage' },
} satisfies Screens;
