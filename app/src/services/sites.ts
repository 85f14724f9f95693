import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSiteChoice } from '../routes/useSiteChoice';
import { useMember, useSession } from '../session/useSession';

/** The person's sites, which are always on the device. Records name theirs only by id. */
export function useSites() {
  // They are kept current for the whole app, so the many parts that use them needn't follow which screen is shown.
  const { data } = useQuery({ ...useSession().cache.readOptions('getMySites', {}), staleTime: Infinity });
  const { timezone } = useMember().organization;
  const chosenId = useSiteChoice();
  return useMemo(() => {
    const all = new Map(data?.sites.map((site) => [site.id, site]));
    const active = data?.sites.filter((site) => !site.archived && !site.left_at) ?? [];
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
