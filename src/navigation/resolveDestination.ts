import { CommonActions, getStateFromPath, StackActions } from '@react-navigation/native';
import type { NavigationAction, Route } from '@react-navigation/native';

import type { Destination } from './links';
import { SCREENS, TARGET_PATH_BUILDERS } from './registry';
import type { TabParamList } from './types';

type LinkedRoute = Pick<Route<string>, 'name' | 'params'>;

const TAB_PATHS: Record<keyof TabParamList, string> = {
  Home: '',
  Live: 'live',
  Rooms: 'rooms',
  Reels: 'reels',
  More: 'more',
};

const LINK_CONFIG = {
  screens: {
    ...TAB_PATHS,
    ...Object.fromEntries(SCREENS.flatMap(([name, { path }]) => (path === undefined ? [] : [[name, path]]))),
  },
};

const UNAVAILABLE_ROUTE: LinkedRoute = { name: 'LinkUnavailable' };

function findRoute(destination: Destination): LinkedRoute {
  const path =
    'path' in destination
      ? destination.path
      : TARGET_PATH_BUILDERS.get(destination.target.targetType)?.(destination.target);
  if (path === undefined) {
    return UNAVAILABLE_ROUTE;
  }
  try {
    return getStateFromPath(path.replace(/#.*/, ''), LINK_CONFIG)?.routes[0] ?? UNAVAILABLE_ROUTE;
  } catch (error) {
    // A link that was cut off inside a percent-encoded character cannot be decoded.
    if (error instanceof URIError) {
      return UNAVAILABLE_ROUTE;
    }
    throw error;
  }
}

/** Returns the action that shows `destination`, or null if `currentRoute` already does. */
export function resolveDestination(
  destination: Destination,
  currentRoute: LinkedRoute | undefined,
): NavigationAction | null {
  const { name, params } = findRoute(destination);
  if (name in TAB_PATHS) {
    return CommonActions.navigate('Tabs', { screen: name }, { pop: true });
  }
  const isShown =
    currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params);
  return isShown ? null : StackActions.push(name, params);
}
