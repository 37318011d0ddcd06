// Keeps one browser history entry per open screen. React Navigation's own web linking needs a
// server that answers every path; an address after `#` works on any host, and is never sent to it.
import {
  CommonActions,
  StackActions,
  useNavigationContainerRef,
  type NavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Routes } from '../routes';
import { linkForState, stateForLink } from './links';
import type { LinkProps } from './useLinks';

type Entry = { depth: number; state: NavigationState };
type Navigation = NavigationContainerRef<Routes>;

/** Home is 1. Another tab adds one, and so does each screen over the tabs. */
function depthOf({ routes }: NavigationState): number {
  return routes.length + (routes[0]?.state?.index ? 1 : 0);
}

/** The state as it would be after going back to a depth. */
function atDepth(state: NavigationState, depth: number): NavigationState {
  const count = state.routes.length - (depthOf(state) - depth);
  const routes = count > 0 ? state.routes.slice(0, count) : [{ key: 'Tabs', name: 'Tabs' }];
  return { ...state, routes, index: routes.length - 1 };
}

function write(how: 'pushState' | 'replaceState', whole: NavigationState, depth: number): void {
  const state = atDepth(whole, depth);
  history[how]({ depth, state } satisfies Entry, '', `#${linkForState(state)}`);
}

function historyKeeper(navigation: Navigation): { record(): void; follow(): void } {
  let depth = (history.state as Entry | null)?.depth ?? 1;
  let isRewinding = false;

  /** Makes the history match the screens. */
  function record(): void {
    const state = navigation.getRootState();
    if (!state || isRewinding) return;
    const wanted = depthOf(state);
    if (wanted < depth) {
      isRewinding = true;
      history.go(wanted - depth);
      return;
    }
    write('replaceState', state, depth);
    while (depth < wanted) write('pushState', state, ++depth);
  }

  /** Makes the screens match the history. If a screen refuses to close, the history goes back. */
  function follow(): void {
    const entry = history.state as Entry | null;
    const state = navigation.getRootState();
    const steps = entry ? depth - entry.depth : -1;
    depth -= steps;
    if (isRewinding) {
      isRewinding = false;
    } else if (!entry) {
      const [first, ...over] = stateForLink(location.hash.slice(1))?.routes ?? [];
      const tab = first?.state?.routes.at(-1)?.name;
      if (tab) navigation.dispatch(StackActions.popTo('Tabs', { screen: tab }));
      for (const { name, params } of over) navigation.dispatch(StackActions.push(name, params));
    } else if (steps < 0) {
      navigation.resetRoot(entry.state);
    } else if (state && steps >= state.routes.length) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    } else if (steps > 0) {
      navigation.dispatch(steps === 1 ? CommonActions.goBack() : StackActions.pop(steps));
    }
    // A change of tab reaches the root state only once it has rendered.
    setTimeout(record, 50);
  }

  return { record, follow };
}

export function useLinks(startsAtHome: boolean): LinkProps {
  const ref = useNavigationContainerRef<Routes>();
  const [{ record, follow }] = useState(() => historyKeeper(ref));
  const [initialState] = useState(() =>
    startsAtHome
      ? undefined
      : ((history.state as Entry | null)?.state ?? stateForLink(location.hash.slice(1))),
  );
  useEffect(() => {
    addEventListener('popstate', follow);
    return () => removeEventListener('popstate', follow);
  }, [follow]);
  return { ref, initialState, onReady: record, onStateChange: record };
}
