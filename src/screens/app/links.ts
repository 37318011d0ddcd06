import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { stackRoutes, tabRoutes, type Routes } from '../routes';

function pathsOf(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const linkConfig: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
};

/** A query could fill in a form on the way in, or leave typed text in a browser's history. */
const withoutQuery = (path: string): string => path.replace(/[?#].*/s, '');

/** The screens that a link opens. Undefined for a link that is not ours. */
export function stateForLink(path: string): ReturnType<typeof getStateFromPath> {
  try {
    return getStateFromPath(withoutQuery(path), linkConfig);
  } catch {
    // A broken %-escape.
    return undefined;
  }
}

export function linkForState(state: Parameters<typeof getPathFromState>[0]): string {
  return withoutQuery(getPathFromState(state, linkConfig));
}
