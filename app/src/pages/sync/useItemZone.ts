import type { OutboxItem } from '../../outbox/queuedWrite';
import { useSites } from '../../services/sites';

/** The time zone of the site that an item names, or else of the site that the person is at. */
export function useItemZone() {
  const { zoneOf, current } = useSites();
  return ({ input }: OutboxItem) => zoneOf(typeof input.site_id === 'string' ? input.site_id : current?.id);
}
