import type { Alert, Contact } from '@keyround/core/alerts/contract';
import type { Point } from '@keyround/core/values/geo';
import type { Instant } from '@keyround/core/values/time';
import type { OutboxItem } from '../../../outbox/queuedWrite';

export interface OwnSos {
  id: string;
  stage: 'not_sent' | 'sent' | 'acknowledged' | 'resolved';
  /** By this device's clock. */
  since: Instant;
  siteId: string | null;
  /** Whoever acknowledged or resolved it. */
  by: Alert['acknowledger'];
  safe: 'unsaid' | 'not_sent' | 'sent';
  position: Point | null;
}

type Placed = { lat?: unknown; lng?: unknown };

function lastPosition(sources: readonly (Placed | null)[]) {
  const isPoint = (source: Placed | null): source is Point => typeof source?.lat === 'number';
  const last = sources.filter(isPoint).at(-1);
  return last ? { lat: last.lat, lng: last.lng } : null;
}

/** The truth about one's own SOS, from what the server has confirmed and what is still only on this device. */
export function ownSosOf(alert: Alert | null, outbox: readonly OutboxItem[]): OwnSos | null {
  const waiting = outbox.filter(({ endpoint }) =>
    ['raiseAlert', 'locateSos', 'reportSafe'].includes(endpoint),
  );
  const hold = waiting.find(({ endpoint }) => endpoint === 'raiseAlert');
  const open = alert?.status === 'resolved' ? null : alert;
  const position = lastPosition([open, ...waiting.map(({ input }) => input as Placed)]);
  const lastWord = waiting.filter(({ endpoint }) => endpoint !== 'locateSos').at(-1);
  const safe = lastWord?.endpoint === 'reportSafe' ? 'not_sent' : 'unsaid';

  if (hold) {
    const siteId = (hold.input.site_id as string | undefined) ?? open?.site_id ?? null;
    return {
      id: hold.id,
      stage: 'not_sent',
      since: open?.at ?? hold.input.at,
      siteId,
      by: null,
      safe,
      position,
    };
  }
  if (!alert) return null;
  return {
    id: alert.id,
    stage: alert.status === 'active' ? 'sent' : alert.status,
    since: alert.at,
    siteId: alert.site_id,
    by: alert.resolver ?? alert.acknowledger,
    safe: alert.safe_at ? 'sent' : safe,
    position,
  };
}

/** Each number once, this site's first. */
export function contactsFor(contacts: readonly Contact[], siteId: string | null) {
  const rank = ({ site_id }: Contact) => (siteId && site_id === siteId ? 0 : 1);
  const digits = ({ phone }: Contact) => phone.replace(/\D/g, '');
  return [...contacts]
    .sort((a, b) => rank(a) - rank(b))
    .filter((contact, index, all) => all.findIndex((other) => digits(other) === digits(contact)) === index);
}
