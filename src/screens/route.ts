import type { ComponentType } from 'react';

export type ScreenProps<Params> = { route: { params: Params } };

/** Each screen's address, and how to load it. Its code is not run until it is first shown. */
export type RouteTable<Routes> = {
  [Name in keyof Routes]: {
    /** A link can carry only the parameters that the path names. */
    path: string;
    load(): Promise<ComponentType<ScreenProps<Routes[Name]>>>;
  };
};
