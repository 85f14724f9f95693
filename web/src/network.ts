import type { Network } from '@keyround/app/src/domain/network';

export const network: Network = {
  watch(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    const report = () => {
      if (!signal.aborted) listener(navigator.onLine);
    };
    window.addEventListener('online', report, { signal });
    window.addEventListener('offline', report, { signal });
    queueMicrotask(report);
    return () => watching.abort();
  },
};
