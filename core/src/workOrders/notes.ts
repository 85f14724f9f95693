import type { OrderEvent } from './records';

/** A correction is added beside the first wording, by its author, and later ones name that same entry. */
export const mayCorrect = (person: { id: string }, event: Pick<OrderEvent, 'user_id' | 'note' | 'detail'>) =>
  event.user_id === person.id && event.note !== '' && !event.detail.corrects_id;
