import { isRefusal } from './failure';

/** Hands writes their `client_id`. One that is tried again keeps its id, so a lost reply cannot make it count twice. */
export function createWriteIds(newId: () => string) {
  const unanswered = new Map<string, { clientId: string; target: string }>();

  return async <Reply>(endpoint: string, input: object, send: (clientId: string) => Promise<Reply>) => {
    const content = JSON.stringify([endpoint, input]);
    const target = 'id' in input ? JSON.stringify([endpoint, input.id]) : content;
    const attempt = unanswered.get(content) ?? { clientId: newId(), target };
    unanswered.set(content, attempt);
    try {
      const reply = await send(attempt.clientId);
      // Going back to an earlier edit of this record is now a new write, which a replay would skip.
      for (const [key, earlier] of unanswered) if (earlier.target === target) unanswered.delete(key);
      return reply;
    } catch (error) {
      if (isRefusal(error)) unanswered.delete(content);
      throw error;
    }
  };
}
