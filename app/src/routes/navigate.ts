import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  TabRouter,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ScreenName, ScreenParams, SharedParams } from './screen';

/** The stack's first screen, which holds those under the bar. */
export const TOP = 'Top';
export type StackParams = { [TOP]: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<StackParams>();

type Target = {
  [Name in ScreenName]: object extends ScreenParams[Name]
    ? [Name, (ScreenParams[Name] & SharedParams)?]
    : undefined extends ScreenParams[Name]
      ? [Name]
      : [Name, ScreenParams[Name]];
}[ScreenName];

const isPushed = (name: ScreenName) => navigationRef.getRootState()?.routeNames.includes(name);

export const tabRouting = { backBehavior: 'history' } as const;

/**
 * Closes what is open and changes tab in one step, with every route that stays kept as it is. Telling the tabs through
 * their parent's parameters would render all of them again.
 */
function showTop(screen: ScreenName, params: object = {}) {
  const stack = navigationRef.getRootState();
  const top = stack?.routes[0];
  const tabs = top?.state as TabNavigationState<ParamListBase> | undefined;
  const tab = tabs?.routes.find(({ name }) => name === screen);
  if (!stack || !top || !tabs || !tab)
    return navigationRef.dispatch(StackActions.popTo(TOP, { screen, params }));

  const move = CommonActions.navigate(screen, replaceEqualDeep(tab.params, params));
  const screens = { routeNames: tabs.routeNames, routeParamList: {}, routeGetIdList: {} };
  const state = TabRouter(tabRouting).getStateForAction(tabs, move, screens) ?? tabs;
  navigationRef.resetRoot({ ...stack, index: 0, routes: [{ ...top, state }] });
}

/** The site switcher's choice goes along from screen to screen. */
function atSameSite(params: object | undefined) {
  const { site }: SharedParams = navigationRef.getCurrentRoute()?.params ?? {};
  return site ? { site, ...params } : params;
}

/** Opens a screen, wherever it stands for this role. */
export function go(...[name, given]: Target) {
  const params = atSameSite(given);
  if (isPushed(name)) navigationRef.dispatch(CommonActions.navigate(name, params));
  else showTop(name, params);
}

/** Opens a screen in place of this one, as after a create or a scan. */
export function goInstead(...[name, given]: Target) {
  const params = atSameSite(given);
  if (isPushed(name)) navigationRef.dispatch(StackActions.replace(name, params));
  else showTop(name, params);
}

export function goBack() {
  const [first] = navigationRef.getRootState()?.routeNames ?? [];
  if (navigationRef.canGoBack()) navigationRef.goBack();
  // A link opened this screen, so nothing lies under it.
  else if (first) navigationRef.dispatch(StackActions.replace(first));
}

/** The screen's parameters and the way to change some. A list keeps its filters here, and so in its URL. */
export function useParams<Name extends ScreenName>() {
  const { params: all } = useRoute();
  const params = useMemo(() => {
    const { site, sort, direction, ...own }: SharedParams = all ?? {};
    return own;
  }, [all]);
  const navigation = useNavigation();
  const change = (changes: Partial<ScreenParams[Name]>) =>
    navigation.dispatch(CommonActions.setParams(changes));
  return [params as NonNullable<ScreenParams[Name]>, change] as const;
}

/** For menus, whose screens need no parameters. */
export const goTo = (name: ScreenName) => go(...([name] as Target));
