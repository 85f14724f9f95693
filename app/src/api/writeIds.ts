import type { EndpointName } from '@keyround/core/api/contract';
import { Problem } from '@keyround/core/problems/problem';
import { isRefusal, wasSavedDifferently } from './failure';

/** Each of these adds to a total, so a try that was edited must not count beside one that may have arrived. */
const ADD_UP: EndpointName[] = ['adjustStock', 'logHours', 'takePart', 'returnPart'];

/** Hands writes their `client_id`. One that is tried again keeps its id, so a lost reply cannot make it count twice. */
export function createWriteIds(newId: () => string) {
  const unanswered = new Map<string, { clientId: string; target: string }>();

  return async <Reply>(endpoint: EndpointName, input: object, send: (clientId: string) => Promise<Reply>) => {
    const content = JSON.stringify([endpoint, input]);
    const target = 'id' in input ? JSON.stringify([endpoint, input.id]) : content;
    const addsUp = ADD_UP.includes(endpoint);
    const sameTry = addsUp ? target : content;
    const attempt = unanswered.get(sameTry) ?? { clientId: newId(), target };
    unanswered.set(sameTry, attempt);
    try {
      const reply = await send(attempt.clientId);
      // Going back to an earlier edit of this record is now a new write, which a replay would skip.
      for (const [key, earlier] of unanswered) if (earlier.target === target) unanswered.delete(key);
      return reply;
    } catch (error) {
      if (isRefusal(error)) unanswered.delete(sameTry);
      throw addsUp && wasSavedDifferently(error) ? new Problem('counted_already') : error;
    }
  };
}
