import type { Role } from '@keyround/core/access/roles';
import { HOUR_MS, msBetween } from '@keyround/core/values/time';
import { useContext, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import type { Connect } from '../api/api';
import { useDevice } from '../domain/device';
import { LinkScreen } from '../pages/auth/LinkScreen';
import { ServerScreen } from '../pages/auth/ServerScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { useLanguageForMail } from '../pages/profile/useLanguageForMail';
import { chose } from '../redux/deviceState';
import { useDeviceState } from '../redux/store';
import { useRead } from '../services/useRead';
import { SessionContext, useMe, usePublicApi } from '../session/useSession';
import { useSignal } from '../utils/signal';
import { mailedLink } from './arrivals';
import { later } from './later';
import { Navigation } from './Navigation';
import { TopScreens } from './TopScreens';

/** After that, whoever signs in is probably not the one who opened the link. */
const WANTED_FOR_MS = HOUR_MS;

const NewcomerScreen = later('NewcomerScreen');
const WelcomeScreen = later('WelcomeScreen');
const FirstSiteScreen = later('FirstSiteScreen');

/** Chooses what the app opens on. Each standing has its own navigator, so no screen outlives the right to see it. */
export function Entrance({ connect }: { connect: Connect }) {
  const session = useContext(SessionContext);
  const link = useSignal(mailedLink);
  if (!usePublicApi().serverUrl) return <ServerScreen connect={connect} />;
  if (link) return <Navigation key="link" standing="newcomer" first={LinkScreen} firstPath="link" />;
  return session ? <SignedInEntrance /> : <Navigation standing="visitor" first={SignInScreen} />;
}

function SignedInEntrance() {
  const { role, name } = useMe();
  const { data } = useRead('getMySites', role === 'admin' ? {} : null);
  useLanguageForMail();
  if (!role) return <Navigation key="organization" standing="newcomer" first={NewcomerScreen} />;
  if (!name) return <Navigation key="name" standing="newcomer" first={WelcomeScreen} />;
  if (role === 'admin' && data?.sites.length === 0)
    return <Navigation key="site" standing="newcomer" first={FirstSiteScreen} />;
  return <MemberEntrance key={role} role={role} />;
}

function MemberEntrance({ role }: { role: Role }) {
  const dispatch = useDispatch();
  const { clock } = useDevice();
  const wanted = useDeviceState((state) => state.wanted);
  const [startAt] = useState(() =>
    wanted && msBetween(wanted.at, clock.now()) < WANTED_FOR_MS ? wanted.path : undefined,
  );
  useEffect(() => void dispatch(chose({ wanted: null })), [dispatch]);
  return <Navigation standing={role} first={TopScreens} startAt={startAt} />;
}
