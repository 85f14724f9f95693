import { refusedAs } from '@keyround/core/problems/validation';
import { z } from 'zod';

/** A server's origin, from its bare name or from any link to it. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`).split(/[/?#]/, 3).join('/'))
  .refine((origin) => /^https?:\/\/[\w.-]+(:\d+)?$/.test(origin), refusedAs('not_a_server'));
