import { z } from 'zod';
import * as input from '../api/inputs';
import { MAX_RATING } from './records';

export const categoryInput = input.text(80).min(1);

export const requestWords = z.object({
  location: input.line,
  description: input.note,
  urgent: z.boolean().optional(),
});

/** Whom the team can ask, where that isn't the requester's own name and number. */
export const contactInput = z.object({ contact_name: input.text(), contact_phone: input.phone }).partial();

export const replyInput = z.object({
  note: input.note,
  corrects_id: input.id.optional().meta({ description: 'A message of one’s own that this one replaces' }),
});

export const ratingInput = z.object({
  rating: z.int().min(1).max(MAX_RATING),
  feedback: input.text(input.MAX_NOTE_CHARS).nullish(),
});
