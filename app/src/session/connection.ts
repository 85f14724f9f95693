import { wrapApi, type Api } from '../api/api';
import { ApiError } from '../api/apiError';
import { isUnreachable } from '../api/failure';
import { createSignal } from '../utils/signal';

/** Whether the server answers, judged by the last request. Full bars in a car park often reach nothing. */
export function watchConnection(plainApi: Api) {
  const reachable = createSignal(true);
  const note = (answers: boolean) => answers !== reachable.get() && reachable.set(answers);

  const api = wrapApi(plainApi, async (send, options) => {
    try {
      const answer = await send(options);
      note(true);
      return answer;
    } catch (error) {
      if (error instanceof ApiError) note(true);
      else if (isUnreachable(error) && !options.signal?.aborted) note(false);
      throw error;
    }
  });
  return { api, reachable };
}
