import type { User } from '@keyround/core/users/contract';
import { useTexts } from '../../i18n/useTexts';
import { useSites } from '../../services/sites';

/** Where a person, or someone invited, belongs. */
export function useSiteNames() {
  const t = useTexts('common');
  const sites = useSites();
  return ({ role, site_ids }: Pick<User, 'role' | 'site_ids'>) =>
    role === 'admin' ? t('allSites') : site_ids.map(sites.nameOf).filter(Boolean).join(', ');
}
