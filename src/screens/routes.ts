import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { backupRoutes, type BackupRoutes } from './backup/routes';
import { guideRoutes, type GuideRoutes } from './guide/routes';
import { itemRoutes, type ItemRoutes } from './item/routes';
import { listsRoutes, type ListsRoutes } from './lists/routes';
import { roomRoutes, type RoomRoutes } from './room/routes';
import type { RouteTable, ScreenProps } from './route';
import { searchRoutes, type SearchRoutes } from './search/routes';
import { settingsRoutes, type SettingsRoutes } from './settings/routes';
import { setupRoutes, type SetupRoutes } from './setup/routes';
import { tipsRoutes, type TipsRoutes } from './tips/routes';
import { upkeepRoutes, type UpkeepRoutes } from './upkeep/routes';

export type TabRoutes = { Home: undefined; Guide: undefined; Settings: undefined };

export type Routes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & BackupRoutes &
  GuideRoutes &
  ItemRoutes &
  ListsRoutes &
  RoomRoutes &
  SearchRoutes &
  SettingsRoutes &
  SetupRoutes &
  TipsRoutes &
  UpkeepRoutes;

export type PropsOf<Name extends keyof Routes> = ScreenProps<Routes[Name]>;

export const tabRoutes: RouteTable<TabRoutes> = {
  Home: { path: '', load: async () => (await import('./home/HomeScreen')).HomeScreen },
  Guide: { path: 'guide', load: async () => (await import('./guide/GuideScreen')).GuideScreen },
  Settings: {
    path: 'settings',
    load: async () => (await import('./settings/SettingsScreen')).SettingsScreen,
  },
};

/** The screens that open over the tabs. */
export const stackRoutes = {
  ...backupRoutes,
  ...guideRoutes,
  ...itemRoutes,
  ...listsRoutes,
  ...roomRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...setupRoutes,
  ...tipsRoutes,
  ...upkeepRoutes,
};

export type Navigation = NativeStackNavigationProp<Routes>;

export function useNavigator(): Navigation {
  return useNavigation<Navigation>();
}
