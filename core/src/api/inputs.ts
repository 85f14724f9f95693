import { z } from 'zod';
import { refusedAs } from '../problems/validation';
import { isTimeZone } from '../values/time';

export const MAX_LINE_CHARS = 200;
export const MAX_NOTE_CHARS = 10_000;
export const MAX_PAGE_ITEMS = 200;

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);
const hasPlausibleYear = (value: string) => value >= '1800' && value < '2200';

/** Text kept exactly as sent. */
export const verbatim = (maxChars: number) =>
  z.string().max(maxChars).refine(isStorable, refusedAs('invalid_characters'));
/** Trimmed text that may be empty. */
export const text = (maxChars = MAX_LINE_CHARS) => verbatim(maxChars).trim();
export const line = text().min(1);
export const note = text(MAX_NOTE_CHARS).min(1);

export const id = z.guid().toLowerCase();
export const ids = (max: number) =>
  z
    .array(id)
    .max(max)
    .overwrite((list) => [...new Set(list)]);
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
/** May be empty. */
export const phone = text(40).refine(
  (value) => /^([+(]*\d[\d ().\-/]+)?$/.test(value),
  refusedAs('invalid_phone'),
);

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasPlausibleYear, refusedAs('invalid_instant'))
  .transform((value) => new Date(value).toISOString());
export const date = z.iso.date().refine(hasPlausibleYear, refusedAs('invalid_date'));
export const wallTime = z.iso.time({ precision: -1 });
export const timeZone = text(64).refine(isTimeZone, refusedAs('invalid_time_zone'));

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const accuracy = z.number().min(0).max(40_000_000);

/** A number or numeric text, handed on as text so that no float touches it. */
export const decimal = ({
  places,
  min = 0,
  max = 999_999_999,
}: {
  places: number;
  min?: number;
  max?: number;
}) =>
  z
    .union([z.string().trim().max(40), z.number()])
    .transform(String)
    .refine((value) => /^-?(\d+(\.\d+)?|\.\d+)$/.test(value), refusedAs('invalid_number'))
    .refine(
      (value) => (value.split('.')[1] ?? '').replace(/0+$/, '').length <= places,
      refusedAs('too_many_decimals', { limit: places }),
    )
    .refine((value) => Number(value) >= min, refusedAs('too_low', { limit: min }))
    .refine((value) => Number(value) <= max, refusedAs('too_high', { limit: max }));
/** A rate or unit cost, which may be finer than the currency's smallest coin. */
export const price = decimal({ places: 4 });

/** In a query: `true` or `false`. */
export const flag = z.union([z.boolean(), z.stringbool()]);
/** In a query: one value, or several separated by commas. */
export const anyOf = <const Values extends readonly string[]>(values: Values) =>
  z.preprocess(
    (given: Values[number] | readonly Values[number][]) =>
      typeof given === 'string' ? given.split(',') : given,
    z.array(z.enum(values)).max(values.length),
  );

/** Spread into every list's query. */
export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_ITEMS).default(50),
  cursor: z.string().max(2000).optional(),
};

/** Spread into the query of a list that a table can sort. The first key is the usual one. */
export const sorting = <const Key extends string>(
  keys: readonly [Key, ...Key[]],
  usual: 'asc' | 'desc' = 'asc',
) => ({
  sort: (z.enum(keys) as z.ZodType<Key, Key>).prefault(keys[0]),
  direction: z.enum(['asc', 'desc']).default(usual),
});

/** Spread into a write that must say which it is and when it was made. Every other write accepts both. */
export const stamp = { client_id: id, at: instant };
