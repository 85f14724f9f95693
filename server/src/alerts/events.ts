import { emit, type Context } from '../platform/context';

declare module '../platform/events' {
  interface Events {
    'alert.due': { id: string };
  }
}

/** Saves the wait for the timer's next second. */
export const sendAfterCommit = (ctx: Context, id: string) => emit(ctx, 'alert.due', { id });
