type MetaPart = string | false | null | undefined;

/** A line of small facts. Absent ones are left out. */
export type Meta = MetaPart | readonly MetaPart[];

export const joinMeta = (meta: Meta) => [meta].flat().filter(Boolean).join(' · ');
