import { useContext } from 'react';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { OrganizationSetupScreen } from '../pages/organizations/OrganizationSetupScreen';
import { FirstSiteScreen } from '../pages/sites/SiteEditorScreen';
import { useRead } from '../services/useRead';
import { SessionContext, useMe } from '../session/useSession';
import { Navigation } from './Navigation';
import { TopScreens } from './TopScreens';

/** Chooses what the app opens on. Each standing has its own navigator, so no screen outlives the right to see it. */
export function Entrance() {
  return useContext(SessionContext) ? (
    <SignedInEntrance />
  ) : (
    <Navigation standing="visitor" first={SignInScreen} />
  );
}

function SignedInEntrance() {
  const { role } = useMe();
  const { data } = useRead('getMySites', role === 'admin' ? {} : null);
  if (!role) return <Navigation key="organization" standing="newcomer" first={OrganizationSetupScreen} />;
  if (data?.sites.length === 0) return <Navigation key="site" standing="newcomer" first={FirstSiteScreen} />;
  return <Navigation key={role} standing={role} first={TopScreens} />;
}
