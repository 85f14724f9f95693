import { z } from 'zod';
import type { Endpoints } from '../api/endpoint';
import * as input from '../api/inputs';
import * as reply from '../api/replies';
import { photo, photoEndpoints } from '../photos/contract';
import { labelFields, labelInput } from '../tags/contract';

export const assetStatuses = ['operational', 'needs_attention', 'down', 'retired'] as const;
export type AssetStatus = (typeof assetStatuses)[number];
const status = z.enum(assetStatuses);

const CHUNK_COUNT = 256;
export const MAX_CHUNKS_PER_READ = 32;

const assetInput = z.object({
  site_id: input.id,
  code: input.text(64).min(1),
  name: input.line,
  category: input.text(100).optional(),
  location: input.text().optional(),
  status: status.optional(),
  maker: input.text().optional(),
  model: input.text().optional(),
  serial: input.text().optional(),
  install_date: input.date.nullish(),
  warranty_date: input.date.nullish(),
  ...labelInput,
});

const assetName = z.object({ id: reply.id, site_id: reply.id, name: z.string() });
const assetFacts = z.object({
  code: z.string(),
  category: z.string(),
  location: z.string(),
  status: status.meta({ description: '`down` while an urgent work order is open, otherwise as edited' }),
  maker: z.string(),
  model: z.string(),
  serial: z.string(),
  install_date: reply.date.nullable(),
  warranty_date: reply.date.nullable(),
});
/** What lists, pickers and a technician's device all know of an asset. */
export type AssetSummary = z.output<typeof assetName> & z.output<typeof assetFacts>;

export const listedAsset = z.object({
  ...assetName.shape,
  ...assetFacts.shape,
  ...labelFields,
  label_url: z.string().meta({ description: 'What its QR label encodes' }),
});

const asset = listedAsset.extend({ edited_status: status, photos: z.array(photo) });
export type Asset = z.output<typeof asset>;

/** `facts` is null for a guard, who may know only the name. */
const keptAsset = assetName.extend({ label_hashes: z.array(z.string()), facts: assetFacts.nullable() });
export type KeptAsset = z.output<typeof keptAsset>;
const chunkStamp = z.object({ chunk: z.number(), stamp: z.number() });

const photos = photoEndpoints('asset', { read: 'assets.read', write: 'assets.manage', records: ['asset'] });

export const assetSorts = ['name', 'code', 'category', 'location', 'site', 'status'] as const;

export const assetEndpoints = {
  listAssets: {
    summary:
      'List the assets at one’s sites, by name. `q` is any part of a code, name, serial or location; without `sort`, the best matches come first',
    method: 'GET',
    path: '/assets',
    permission: 'assets.read',
    input: z.object({
      q: input.text().optional(),
      site_id: input.id.optional(),
      category: input.text().optional(),
      status: input.anyOf(assetStatuses).optional(),
      ...input.sorting(assetSorts),
      sort: z.enum(assetSorts).optional(),
      ...input.paging,
    }),
    reply: reply.pageOf(listedAsset),
    records: ['asset'],
  },
  countAssets: {
    summary: 'Count the assets at one’s sites by status and category',
    method: 'GET',
    path: '/assets/counts',
    permission: 'assets.read',
    input: z.object({ site_id: input.id.optional() }),
    reply: z.object({ counts: z.array(z.object({ category: z.string(), status, count: z.number() })) }),
    records: ['asset'],
  },
  getAsset: {
    summary: 'Read an asset',
    method: 'GET',
    path: '/assets/{id}',
    permission: 'assets.read',
    reply: asset,
    records: ['asset'],
  },
  createAsset: {
    summary: 'Create an asset, with a new QR label',
    method: 'POST',
    path: '/assets',
    permission: 'assets.manage',
    input: assetInput,
    reply: asset,
    status: 201,
    records: ['asset'],
  },
  editAsset: {
    summary: 'Edit or retire an asset, or bind an NFC tag or existing barcode to it',
    method: 'PATCH',
    path: '/assets/{id}',
    permission: 'assets.manage',
    input: assetInput.partial(),
    reply: asset,
    records: ['asset'],
  },
  replaceAssetLabel: {
    summary: 'Give an asset a new QR label, and revoke the old one',
    method: 'POST',
    path: '/assets/{id}/replace-label',
    permission: 'assets.manage',
    reply: asset,
    records: ['asset'],
  },
  addAssetPhoto: photos.add,
  getAssetPhoto: photos.get,
  removeAssetPhoto: photos.remove,
  getMyAssetStamps: {
    summary: 'Read a stamp for each chunk of the assets at one’s sites, which changes when the chunk does',
    method: 'GET',
    path: '/me/asset-stamps',
    permission: 'tags.resolve',
    reply: z.object({ chunks: z.array(chunkStamp) }),
    records: ['asset', 'user'],
  },
  getMyAssets: {
    summary: 'Read chunks of the assets at one’s sites, to keep on the device',
    method: 'GET',
    path: '/me/assets',
    permission: 'tags.resolve',
    input: z.object({
      chunks: z.preprocess(
        (given: string | number[]) => (typeof given === 'string' ? given.split(',').map(Number) : given),
        z.array(z.int().min(0).lt(CHUNK_COUNT)).max(MAX_CHUNKS_PER_READ),
      ),
    }),
    reply: z.object({ chunks: z.array(chunkStamp.extend({ assets: z.array(keptAsset) })) }),
    records: ['asset'],
  },
} as const satisfies Endpoints;
