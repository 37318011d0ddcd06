import type { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { Linking } from 'react-native';
import type { Routes } from '../routes';
import { linkConfig, stateForLink } from './links';

export type LinkProps = Partial<ComponentProps<typeof NavigationContainer<Routes>>>;

/** Opens `homeguide://` links, from shortcuts and labels. */
export function useLinks(startsAtHome: boolean): LinkProps {
  return useMemo(
    () => ({
      linking: {
        prefixes: ['homeguide://'],
        config: linkConfig,
        getStateFromPath: stateForLink,
        // The default gives up after 150 ms, which a cold start on an old phone can miss.
        getInitialURL: async () => (startsAtHome ? null : Linking.getInitialURL()),
      },
    }),
    [startsAtHome],
  );
}
