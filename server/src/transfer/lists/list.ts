import type { Role } from '@keyround/core/access/roles';
import type { Language } from '@keyround/core/values/language';
import type { z } from 'zod';
import type { MemberContext } from '../../platform/context';
import type { Values } from '../reading/rows';
import { tidy, type Fault } from '../reading/table';

/** A record under the names of its file's fields. */
export type StoredRecord = Values & { id: string };

export interface Update<Stored = StoredRecord, Fields = Values> {
  before: Stored;
  changes: Partial<Fields>;
}

/** Judges a row against other records. `before` is missing for a new record. */
export type Check<Stored = StoredRecord, Fields = Values> = (
  changes: Partial<Fields>,
  before?: Stored,
) => Promise<Omit<Fault, 'row'>[]> | Omit<Fault, 'row'>[];

/** How one kind of record moves in and out. */
export interface List<Stored = StoredRecord, Fields = Values> {
  /** The schemas of the endpoints that do the same by hand. */
  schemas: { create: z.ZodType; edit: z.ZodType };
  /** All that a row may match, in the order of an export. */
  records(ctx: MemberContext): AsyncIterable<Stored>;
  isExported?(record: Stored): boolean;
  keyOf(record: Fields): string;
  /** For a new record, where its row says nothing. */
  defaults(chosen: { site_id?: string; role?: Role; language: Language }): Partial<Fields>;
  /** Takes the fields that the file has. */
  checker?(ctx: MemberContext, fields: string[]): Promise<Check<Stored, Fields>> | Check<Stored, Fields>;
  /** Throws if this many may not be created. */
  checkAllowance?(ctx: MemberContext, count: number): Promise<void>;
  /** Both take one batch at a time. */
  create(ctx: MemberContext, records: Fields[]): Promise<void>;
  update(ctx: MemberContext, updates: Update<Stored, Fields>[]): Promise<void>;
}

export const asKey = (text: string) => tidy(text).toLowerCase();

export const editsOf = <Fields>(updates: Update<{ id: string }, Fields>[]) =>
  updates.map(({ before, changes }) => ({ ...changes, id: before.id }));
