import { recordTypes } from '@keyround/core/api/recordTypes';
import type { Progress } from '@keyround/core/live/protocol';
import type { PushPayload } from '@keyround/core/push/pushService';
import { useEffect } from 'react';
import { useSession } from '../session/useSession';
import { createSignal, useSignal } from '../utils/signal';
import { whenLoaded } from '../utils/whenLoaded';
import { createRefresher } from './refresher';

const POLL_MS = 30_000;
/** Opening the app or renewing a token takes a moment, which is not worth a word. */
const GRACE_MS = 4000;
const BACKLOG_ITEMS = 50;

const isDown = createSignal(false);

/** The notice that last came down the socket. */
export const latestNotice = createSignal<PushPayload | null>(null);

export const latestProgress = createSignal<Progress | null>(null);

/** Whether the socket is down, so that screens are only as fresh as the last poll. */
export const useIsLiveDown = () => useSignal(isDown);

/** Keeps what is on screen current: by the socket's events, and by polling while it is down. */
export function useLiveChannel() {
  const { api, cache, outbox } = useSession();
  useEffect(() => {
    const hasBacklog = () => outbox.items.get().length >= BACKLOG_ITEMS;
    const changed = createRefresher((types) => cache.refresh(types), hasBacklog);
    let stopFallback: (() => void) | undefined;

    function startFallback() {
      const grace = setTimeout(() => isDown.set(true), GRACE_MS);
      const polling = setInterval(() => changed(recordTypes), POLL_MS);
      return () => {
        clearTimeout(grace);
        clearInterval(polling);
        stopFallback = undefined;
        isDown.set(false);
      };
    }

    stopFallback = startFallback();
    const opening = whenLoaded(() => import('./liveChannel')).then(({ openLiveChannel }) =>
      openLiveChannel(api, {
        ready() {
          stopFallback?.();
          changed(recordTypes);
        },
        change: ({ type }) => changed([type]),
        notice: (payload) => latestNotice.set(payload),
        progress: (progress) => latestProgress.set(progress),
        lost: () => void (stopFallback ??= startFallback()),
      }),
    );
    return () => {
      void opening.then((close) => close());
      stopFallback?.();
    };
  }, [api, cache, outbox]);
}
