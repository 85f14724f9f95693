import { can } from '@keyround/core/access/permissions';
import type { Role } from '@keyround/core/access/roles';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { topScreensOf } from './menus';
import { TOP, type StackParams } from './navigate';
import type { ScreenName } from './screen';
import { screens } from './screens';

/** Signed out, signed in with a first step still to take, or at work in a role. */
export type Standing = 'visitor' | 'newcomer' | Role;

export const roleOf = (standing: Standing) =>
  standing === 'visitor' || standing === 'newcomer' ? null : standing;

function mayOpen(standing: Standing, name: ScreenName) {
  const audience = screens[name].for;
  if (audience === 'anyone') return true;
  if (audience === 'visitor') return standing === 'visitor';
  const role = roleOf(standing);
  return audience === 'member' ? role !== null : can(role, audience);
}

export function reachableScreens(standing: Standing) {
  const role = roleOf(standing);
  const top = role ? topScreensOf(role) : [];
  const pushed = (Object.keys(screens) as ScreenName[]).filter(
    (name) => mayOpen(standing, name) && !top.includes(name),
  );
  return { top, pushed };
}

const sectionOf = (path: string) => /[\w-]+/.exec(path)?.[0];

/** The list that a record's screen belongs to: the one whose path begins the same way. */
export const listFor = (path: string, top: ScreenName[]) =>
  top.find((name) => sectionOf(screens[name].path) === sectionOf(path));

/** Every screen has a URL. */
export function linksFor(standing: Standing, serverUrl: string, firstPath = ''): LinkingOptions<StackParams> {
  const { top, pushed } = reachableScreens(standing);
  const paths = (names: ScreenName[]) => Object.fromEntries(names.map((name) => [name, screens[name].path]));
  return {
    prefixes: ['keyround://', serverUrl],
    config: {
      initialRouteName: TOP,
      screens: { [TOP]: { path: firstPath, screens: paths(top) }, ...paths(pushed) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const [list, opened] = [listFor(path, top), state?.routes[1]];
      if (!list || !opened) return state;
      // A record opened by its link goes back to its list.
      return { index: 1, routes: [{ name: TOP, state: { routes: [{ name: list }] } }, opened] };
    },
  };
}
