import { CommonActions, NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { chose } from '../redux/deviceState';
import { useDeviceState } from '../redux/store';
import { useIsShown } from '../services/useRead';
import type { SharedParams } from './screen';

// The site switcher is the URL's `site`. The device remembers the last choice, only for a URL that names none.

export const ALL_SITES = 'all';

const useSiteInUrl = () => (useContext(NavigationRouteContext)?.params as SharedParams | undefined)?.site;

export function useSiteChoice() {
  const inUrl = useSiteInUrl();
  return useDeviceState((state) => inUrl ?? state.siteId ?? ALL_SITES);
}

/** Moves the switcher to a site, or with none to all of them. */
export function useChooseSite() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (siteId: string | undefined) => {
    navigation.dispatch(CommonActions.setParams({ site: siteId ?? ALL_SITES }));
    dispatch(chose({ siteId: siteId ?? null }));
  };
}

/** Writes the remembered choice into a URL that has none, so that a copy of it shows the same on any device. */
export function useSiteNamedInUrl(hasChoice: boolean) {
  const navigation = useNavigation();
  const [site, inUrl] = [useSiteChoice(), useSiteInUrl()];
  const isMissing = useIsShown() && hasChoice && inUrl === undefined;
  useEffect(() => {
    if (isMissing) navigation.dispatch(CommonActions.setParams({ site }));
  }, [isMissing, navigation, site]);
}
