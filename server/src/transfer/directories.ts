import { fieldsOf, type ListKind, type ReferenceType } from '@keyround/core/transfer/fields';
import { searchText } from '@keyround/core/values/searchText';
import { isDeepStrictEqual } from 'node:util';
import { visibleAssets } from '../assets/readAssets';
import type { MemberContext } from '../platform/context';
import { everyRow } from '../platform/database/batches';
import { visibleSites } from '../sites/readSites';
import { visibleUsers } from '../users/visibleUsers';
import { excerpt, tidy, type Fault } from './reading/table';

type Found = { ids: string[] } | Pick<Fault, 'code' | 'details'>;

/** Turns the names in a file into ids, and back. */
export interface Directory {
  find(written: string): Found;
  /** Gives ids where the names would not lead back to the same records. */
  write(ids: string[]): string;
}

const MAX_NAMES_IN_A_CELL = 1000;

const loosely = (name: string) => searchText(name).replace(/\s+/g, ' ');

/** A record is found by its id, its `name` as spelled, its `name` loosely, or else its `other` name. */
async function directoryOf(
  records: AsyncIterable<{ id: string; name: string; other?: string }>,
  separators: RegExp[] = [],
): Promise<Directory> {
  const names = new Map<string, string>();
  /** Null where several share the entry. */
  const owners = new Map<string, string | null>();
  const entriesOf = (name: string, other = name) => [`=${name}`, `~${loosely(name)}`, `?${loosely(other)}`];
  for await (const { id, name, other } of records) {
    names.set(id, name);
    for (const entry of entriesOf(tidy(name), other)) owners.set(entry, owners.has(entry) ? null : id);
  }

  function find(written: string, [separator, ...finer] = separators): Found {
    if (names.has(written)) return { ids: [written] };
    const id = entriesOf(written)
      .map((entry) => owners.get(entry))
      .find((owner) => owner !== undefined);
    if (id) return { ids: [id] };
    if (id === null || !separator)
      return { code: id === null ? 'shared_name' : 'unknown_name', details: { value: excerpt(written) } };
    const ids = [];
    for (const name of written
      .split(separator, MAX_NAMES_IN_A_CELL + 1)
      .map(tidy)
      .filter(Boolean)) {
      const found = find(name, finer);
      if ('code' in found) return found;
      ids.push(...found.ids);
    }
    return { ids };
  }

  return {
    find: (written) => find(written),
    write(ids) {
      const written = ids.map((id) => names.get(id) ?? id).join('; ');
      return isDeepStrictEqual(find(tidy(written)), { ids }) ? written : ids.join('; ');
    },
  };
}

const sitesOf = (ctx: MemberContext) => everyRow(visibleSites(ctx), { by: ['id'] });

const loaders: Partial<Record<string, (ctx: MemberContext) => Promise<Directory>>> = {
  site: (ctx) => directoryOf(sitesOf(ctx)),
  sites: (ctx) => directoryOf(sitesOf(ctx), [/[;|\n]/, /,/]),
  asset: (ctx) =>
    directoryOf(everyRow(visibleAssets(ctx).select(['id', 'code as name', 'name as other']), { by: ['id'] })),
  person: (ctx) =>
    directoryOf(everyRow(visibleUsers(ctx).select(['id', 'email as name', 'name as other']), { by: ['id'] })),
} satisfies Record<ReferenceType, (ctx: MemberContext) => unknown>;

/** The directory of each of a list's fields that names other records. */
export async function directoriesOf(ctx: MemberContext, kind: ListKind) {
  const directories = new Map<string, Directory>();
  for (const [field, { type }] of Object.entries(fieldsOf[kind])) {
    const directory = await loaders[type]?.(ctx);
    if (directory) directories.set(field, directory);
  }
  return directories;
}

export type Directories = Awaited<ReturnType<typeof directoriesOf>>;
