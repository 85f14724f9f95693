import { alertsOffline } from '../services/alertsOffline';
import { assetsOffline } from '../services/assetsOffline';
import { attendanceOffline } from '../services/attendanceOffline';
import { handoverOffline } from '../services/handoverOffline';
import { incidentsOffline } from '../services/incidentsOffline';
import { partsOffline } from '../services/partsOffline';
import { patrolsOffline } from '../services/patrolsOffline';
import { rollCallOffline } from '../services/rollCallOffline';
import { sitesOffline } from '../services/sitesOffline';
import { workOrdersOffline } from '../services/workOrdersOffline';
import type { KindOf, OfflineFeature } from './queuedWrite';

const offlineFeatures = [
  sitesOffline,
  attendanceOffline,
  assetsOffline,
  partsOffline,
  workOrdersOffline,
  patrolsOffline,
  incidentsOffline,
  handoverOffline,
  alertsOffline,
  rollCallOffline,
] as const;

type KeptBy<Feature> = Feature extends { kept: infer Kept } ? keyof Kept : never;
export type KeptName = KeptBy<(typeof offlineFeatures)[number]>;
export type QueuedName = (typeof offlineFeatures)[number]['writes'][number]['endpoint'];

const all: readonly OfflineFeature[] = offlineFeatures;
const kinds = new Map(all.flatMap(({ writes }) => writes.map((kind) => [kind.endpoint, kind] as const)));

export const keptReads = all.flatMap(({ kept }) =>
  Object.entries(kept).map(([name, roles]) => ({ name: name as KeptName, roles })),
);

export const keepers = all.flatMap(({ Keeper }) => Keeper ?? []);

export const kindOf: KindOf = (endpoint) => kinds.get(endpoint);
