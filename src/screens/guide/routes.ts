import type { RouteTable } from '../route';

export type GuideRoutes = {
  AboutHome: undefined;
  Contact: { contactId: string };
  GuideRooms: undefined;
  GuideCodes: undefined;
  GuideOptions: undefined;
  GuideCheck: { includeCodes?: boolean } | undefined;
  GuidePreview: undefined;
};

export const guideRoutes: RouteTable<GuideRoutes> = {
  AboutHome: {
    path: 'about-home',
    load: async () => (await import('./AboutHomeScreen')).AboutHomeScreen,
  },
  Contact: {
    path: 'about-home/contact/:contactId',
    load: async () => (await import('./ContactScreen')).ContactScreen,
  },
  GuideRooms: {
    path: 'guide/rooms',
    load: async () => (await import('./GuideRoomsScreen')).GuideRoomsScreen,
  },
  GuideCodes: {
    path: 'guide/codes',
    load: async () => (await import('./GuideCodesScreen')).GuideCodesScreen,
  },
  GuideOptions: {
    path: 'guide/paper',
    load: async () => (await import('./GuideOptionsScreen')).GuideOptionsScreen,
  },
  GuideCheck: {
    path: 'guide/check',
    load: async () => (await import('./GuideCheckScreen')).GuideCheckScreen,
  },
  GuidePreview: {
    path: 'guide/preview',
    load: async () => (await import('./GuidePreviewScreen')).GuidePreviewScreen,
  },
};
