import type { RouteTable } from '../route';

export type TipsRoutes = {
  Tips: undefined;
};

export const tipsRoutes: RouteTable<TipsRoutes> = {
  Tips: { path: 'tips', load: async () => (await import('./TipsScreen')).TipsScreen },
};
