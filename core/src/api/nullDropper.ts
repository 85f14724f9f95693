import type { z } from 'zod';
import type { Endpoint } from './endpoint';

/** Many clients write null for a field that they leave out. Not in an edit, where null asks to clear it. */
export function nullDropper({ method }: Endpoint, { shape }: z.ZodObject) {
  const fields = Object.entries<z.ZodType>(method === 'PATCH' ? {} : shape)
    .filter(([, field]) => field.safeParse(undefined).success && !field.safeParse(null).success)
    .map(([name]) => name);
  return (body: unknown) => {
    const unset = fields.filter((name) => (body as Record<string, unknown> | null)?.[name] === null);
    if (unset.length === 0) return body;
    return Object.fromEntries(Object.entries(body as object).filter(([name]) => !unset.includes(name)));
  };
}
