import { use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { UnexpectedErrorContext } from '../../ui/unexpectedError';

/** Like `React.lazy`, but without Suspense, which holds a loaded screen back for 300 ms. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  return function LazyScreen(props: Props): ReactNode {
    const [Loaded, setLoaded] = useState(() => loaded);
    const reportError = use(UnexpectedErrorContext);
    useEffect(() => {
      if (!Loaded) load().then((screen) => setLoaded(() => (loaded = screen)), reportError);
    }, [Loaded, reportError]);
    return Loaded ? <Loaded {...props} /> : null;
  };
}
