import type { Alert } from '@keyround/core/alerts/contract';
import { MAX_PAGE_ITEMS } from '@keyround/core/api/inputs';
import { useState } from 'react';
import { useRead } from '../../../services/useRead';
import { useCan, useMe } from '../../../session/useSession';

/** Even with the socket up: one event that went astray must not hide an SOS. */
const POLLING = {
  refetchInterval: 30_000,
  refetchIntervalInBackground: true,
  networkMode: 'always',
} as const;
const OPEN_ALERTS = { status: ['active', 'acknowledged'], limit: MAX_PAGE_ITEMS } as const;

const thisSendOf = ({ id, sends }: Alert) => `${id} ${sends}`;

/** Other people's open alerts, and which of them have the screen. */
export function useTakeover() {
  const me = useMe();
  // Not from disk, where one that is long over would sound the alarm.
  const { data } = useRead('listAlerts', useCan('alerts.manage') ? OPEN_ALERTS : null, {
    ...POLLING,
    persister: undefined,
    retry: 2,
  });
  const open = (data?.items ?? []).filter(({ user_id }) => user_id !== me.id).reverse();
  const [shownIds, setShownIds] = useState<string[]>([]);
  const [putAside, setPutAside] = useState<string[]>([]);
  const [chosenId, choose] = useState<string>();

  // A real one comes before any drill.
  open.sort((a, b) => Number(a.drill) - Number(b.drill));
  const ringing = open.filter((alert) => alert.status === 'active' && !putAside.includes(thisSendOf(alert)));
  const arrivals = ringing.filter(({ id }) => !shownIds.includes(id));
  if (arrivals.length > 0) {
    setShownIds([...shownIds, ...arrivals.map(({ id }) => id)]);
    if (!ringing.some(({ id, drill }) => id === chosenId && !drill)) choose(ringing[0]?.id);
  }
  // One that is acknowledged stays until it is closed, so that its map doesn't vanish from under a responder.
  const shown = open.filter(({ id }) => shownIds.includes(id));

  return {
    open,
    shown,
    ringing,
    current: shown.find(({ id }) => id === chosenId) ?? ringing[0] ?? shown[0],
    choose,
    /** Any that still ring come back with their next send. */
    close: () => {
      setPutAside(open.filter(({ status }) => status === 'active').map(thisSendOf));
      setShownIds([]);
    },
  };
}

export type TakeoverControl = ReturnType<typeof useTakeover>;
