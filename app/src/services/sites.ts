import { useMemo } from 'react';
import { useSiteChoice } from '../routes/useSiteChoice';
import { useMember } from '../session/useSession';
import { useRead } from './useRead';

/** The person's sites, which are always on the device. Records name theirs only by id. */
export function useSites() {
  const { data } = useRead('getMySites', {});
  const { timezone } = useMember().organization;
  const chosenId = useSiteChoice();
  return useMemo(() => {
    const all = new Map(data?.sites.map((site) => [site.id, site]));
    const active = data?.sites.filter((site) => !site.archived) ?? [];
    const byId = (id: string | null | undefined) => all.get(id ?? '');
    const chosen = active.length === 1 ? active[0] : active.find((site) => site.id === chosenId);
    return {
      loaded: data !== undefined,
      active,
      /** What the switcher is on; undefined for all sites. */
      chosen,
      /** For a form or screen that needs exactly one. */
      current: chosen ?? active[0],
      byId,
      nameOf: (id: string | null | undefined) => byId(id)?.name ?? '',
      zoneOf: (id: string | null | undefined) => byId(id)?.timezone ?? timezone,
    };
  }, [data, chosenId, timezone]);
}
