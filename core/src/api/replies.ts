import { z } from 'zod';

// Replies come from our own database, so these describe their format and don't check it again.
export const id = z.string().meta({ format: 'uuid' });
export const instant = z.string().meta({ format: 'date-time' });
export const date = z.string().meta({ format: 'date' });
export const wallTime = z.string().meta({ examples: ['22:00'] });
export const decimal = z.string().meta({ format: 'decimal' });
export const nothing = z.object({});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
