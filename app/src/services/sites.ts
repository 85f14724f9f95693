import { isManager } from '@keyround/core/access/roles';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSiteChoice } from '../routes/useSiteChoice';
import { useMember, useSession } from '../session/useSession';

/**
 * The person's sites, which are always on the device. Records name theirs only by id.
 * Only a screen about the past lets an archived one be chosen. Elsewhere it would hide what is happening now.
 */
export function useSites({ withArchived = false } = {}) {
  // They are kept current for the whole app, so the many parts that use them needn't follow which screen is shown.
  const { data } = useQuery({ ...useSession().cache.readOptions('getMySites', {}), staleTime: Infinity });
  const { role, organization } = useMember();
  const { timezone } = organization;
  const chosenId = useSiteChoice();
  return useMemo(() => {
    const all = new Map(data?.sites.map((site) => [site.id, site]));
    const own = data?.sites.filter((site) => !site.left_at) ?? [];
    const active = own.filter((site) => !site.archived);
    // An archived site's hours and history still count for its managers.
    const counted = isManager(role) ? [...active, ...own.filter((site) => site.archived)] : active;
    const choices = withArchived ? counted : active;
    const byId = (id: string | null | undefined) => all.get(id ?? '');
    const chosen = counted.length === 1 ? choices[0] : choices.find((site) => site.id === chosenId);
    const implied = active.length === 1 ? active[0] : active.find((site) => site === chosen);
    return {
      loaded: data !== undefined,
      active,
      hasSeveral: counted.length > 1,
      /** What the switcher offers. */
      choices,
      /** What the switcher is on; undefined for all sites. */
      chosen,
      /** Where a new record goes without asking: the chosen site, or the only one in use. */
      implied,
      /** For a form or screen that needs exactly one. */
      current: implied ?? active[0],
      byId,
      nameOf: (id: string | null | undefined) => byId(id)?.name ?? '',
      zoneOf: (id: string | null | undefined) => byId(id)?.timezone ?? timezone,
    };
  }, [data, chosenId, role, timezone, withArchived]);
}
