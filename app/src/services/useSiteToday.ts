import { MINUTE_MS } from '@keyround/core/values/time';
import { useNow } from '../hooks/useNow';
import { wallClock } from '../utils/wallClock';
import { useSites } from './sites';

/** Today's date at the site that the switcher is on. */
export function useSiteToday() {
  const { current, zoneOf } = useSites();
  return wallClock(useNow(MINUTE_MS), zoneOf(current?.id)).date;
}
