import { useEffect, useState } from 'react';
import { useDevice } from './home';

/** An address for showing a stored file: undefined while it loads, and null if it is missing. */
export function useShownFile(path: string): string | null | undefined {
  const { files } = useDevice();
  const [shown, setShown] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    const file = files.show(path).catch(() => null);
    void file.then((opened) => wanted && setShown({ path, uri: opened?.uri ?? null }));
    return () => {
      wanted = false;
      void file.then((opened) => opened?.release());
    };
  }, [files, path]);
  return shown?.path === path ? shown.uri : undefined;
}
