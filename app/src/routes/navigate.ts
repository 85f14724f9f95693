import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './screen';

/** The stack's first screen, which holds those under the bar. */
export const TOP = 'Top';
export type StackParams = { [TOP]: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<StackParams>();

type Target = {
  [Name in ScreenName]: object extends ScreenParams[Name]
    ? [Name, ScreenParams[Name]?]
    : undefined extends ScreenParams[Name]
      ? [Name]
      : [Name, ScreenParams[Name]];
}[ScreenName];

const isPushed = (name: ScreenName) => navigationRef.getRootState()?.routeNames.includes(name);
const showTop = (...[screen, params]: Target) =>
  navigationRef.dispatch(StackActions.popTo(TOP, { screen, params: params ?? {} }));

/** Opens a screen, wherever it stands for this role. */
export function go(...target: Target) {
  const [name, params] = target;
  if (isPushed(name)) navigationRef.dispatch(CommonActions.navigate(name, params));
  else showTop(...target);
}

/** Opens a screen in place of this one, as after a create or a scan. */
export function goInstead(...target: Target) {
  const [name, params] = target;
  if (isPushed(name)) navigationRef.dispatch(StackActions.replace(name, params));
  else showTop(...target);
}

export function goBack() {
  const [first] = navigationRef.getRootState()?.routeNames ?? [];
  if (navigationRef.canGoBack()) navigationRef.goBack();
  // A link opened this screen, so nothing lies under it.
  else if (first) navigationRef.dispatch(StackActions.replace(first));
}

/** The screen's parameters and the way to change some. A list keeps its filters here, and so in its URL. */
export function useParams<Name extends ScreenName>() {
  const { params = {} } = useRoute();
  const navigation = useNavigation();
  const change = (changes: Partial<ScreenParams[Name]>) =>
    navigation.dispatch(CommonActions.setParams(changes));
  return [params as NonNullable<ScreenParams[Name]>, change] as const;
}

/** For menus, whose screens need no parameters. */
export const goTo = (name: ScreenName) => go(...([name] as Target));
