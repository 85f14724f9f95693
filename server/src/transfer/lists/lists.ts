import { isListKind, type ListKind } from '@keyround/core/transfer/fields';
import { notFound } from '../../platform/database/conditions';
import { assets } from './assets';
import { checkpoints } from './checkpoints';
import type { List } from './list';
import { parts } from './parts';
import { people } from './people';
import { plans } from './plans';

const lists: Record<ListKind, unknown> = { assets, parts, users: people, checkpoints, 'pm-plans': plans };

/** A list's own types can be forgotten here, since it is handed only what it read or what its schemas have passed. */
export const listOf = (kind: ListKind) => lists[kind] as List;

export function kindInPath({ kind }: { kind: string }) {
  if (!isListKind(kind)) throw notFound();
  return kind;
}
