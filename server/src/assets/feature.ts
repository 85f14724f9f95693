import { photoHandlers } from '../photos/photoHandlers';
import type { Feature } from '../platform/feature';
import { writeRecord } from '../platform/http/handler';
import { createAsset } from './createAsset';
import { editAsset, replaceAssetLabel } from './editAsset';
import { announceAsset } from './events';
import { getMyAssets, getMyAssetStamps } from './keptAssets';
import { countAssets, findAsset, getAsset, listAssets } from './readAssets';

const photos = photoHandlers('asset', { read: findAsset, write: findAsset, changed: announceAsset });

export const assets: Feature = {
  routes: {
    listAssets,
    countAssets,
    getAsset,
    getMyAssetStamps,
    getMyAssets,
    createAsset: writeRecord(createAsset, getAsset),
    editAsset: writeRecord(editAsset, getAsset),
    replaceAssetLabel: writeRecord(replaceAssetLabel, getAsset),
    addAssetPhoto: photos.add,
    getAssetPhoto: photos.get,
    removeAssetPhoto: photos.remove,
  },
  constraints: { assets_one_code: 'asset_code_taken' },
};
