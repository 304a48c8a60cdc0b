import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentType } from 'react';
import { brand } from '../config/brand';
import { serverUrl } from '../platform/server-url';

export interface ScreenEntry {
  /** Such as `payments/:id`. Other params travel in the query string, as text. */
  path: string;
  component: ComponentType<never>;
}

export type Links = LinkingOptions<ParamListBase> &
  Required<Pick<LinkingOptions<ParamListBase>, 'getStateFromPath'>>;

type Route = { name: string; params?: object };

/** The screen that a path names, if it is one of `screens`. */
export function routeAt(path: string, screens: Record<string, ScreenEntry>): Route | undefined {
  try {
    const route = getStateFromPath(path.replace(/#.*/, ''), configOf(screens))?.routes[0];
    return route && { name: route.name, params: route.params };
  } catch {
    // A malformed escape, such as %E0, names no screen.
    return undefined;
  }
}

function configOf(screens: Record<string, ScreenEntry>): { screens: Record<string, string> } {
  return {
    screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
  };
}

/**
 * An address names only the screen in view, so a payment has one address whichever tab it was
 * opened from. `stateAt` decides what lies under a screen that is opened by its address.
 */
export function linksFor(
  screens: Record<string, ScreenEntry>,
  stateAt: (path: string) => InitialState,
): Links {
  const config = configOf(screens);
  return {
    prefixes: [serverUrl, `${brand.appId}://`],
    getStateFromPath: stateAt as Links['getStateFromPath'],
    getPathFromState(state) {
      const { name = '', params } = findFocusedRoute(state as InitialState) ?? {};
      return name in screens ? getPathFromState({ routes: [{ name, params }] }, config) : '/';
    },
  };
}
