import type { Kinds } from './kind';

export const requestKinds = {} as const satisfies Kinds;
