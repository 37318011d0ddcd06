import type { RouteTable } from '../route';

export type SettingsRoutes = {
  TextSize: undefined;
  CodeSettings: undefined;
  RecentlyDeleted: undefined;
  MoreTools: undefined;
  Privacy: undefined;
};

export const settingsRoutes: RouteTable<SettingsRoutes> = {
  TextSize: {
    path: 'settings/text-size',
    load: async () => (await import('./TextSizeScreen')).TextSizeScreen,
  },
  CodeSettings: {
    path: 'settings/codes',
    load: async () => (await import('./CodeSettingsScreen')).CodeSettingsScreen,
  },
  RecentlyDeleted: {
    path: 'settings/deleted',
    load: async () => (await import('./RecentlyDeletedScreen')).RecentlyDeletedScreen,
  },
  MoreTools: {
    path: 'settings/tools',
    load: async () => (await import('./MoreToolsScreen')).MoreToolsScreen,
  },
  Privacy: {
    path: 'settings/privacy',
    load: async () => (await import('./PrivacyScreen')).PrivacyScreen,
  },
};
