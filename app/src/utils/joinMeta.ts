type MetaPart = string | false | null | undefined;

/** A line of small facts. Absent ones are left out. */
export type Meta = MetaPart | readonly MetaPart[];

export const META_SEPARATOR = ' · ';

export const metaParts = (meta: Meta) => [meta].flat().filter((part): part is string => Boolean(part));

export const joinMeta = (meta: Meta) => metaParts(meta).join(META_SEPARATOR);
