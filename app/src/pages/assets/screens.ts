import type { AssetStatus } from '@keyround/core/assets/contract';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import { textsOf } from '../../i18n/i18n';
import { later } from '../../routes/later';
import type { Screens } from '../../routes/screen';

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
    component: later('AssetsScreen'),
    for: 'assets.read',
    menu: { icon: Box, label: () => textsOf('shell')('menu.assets') },
  },
  NewAsset: { path: 'equipment/new', component: later('NewAssetScreen'), for: 'assets.manage' },
  Asset: { path: 'equipment/:id', component: later('AssetScreen'), for: 'assets.read' },
  AssetEditor: { path: 'equipment/:id/edit', component: later('AssetEditorScreen'), for: 'assets.manage' },
} satisfies Screens;
