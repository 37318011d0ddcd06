import { useEffect, useState } from 'react';
import { refuse, type Outcome } from '../../core/outcome';
import { useScheduler } from '../../state/backup';
import { useDevice } from '../../state/home';

type Folder = {
  name: string | null;
  choose(): Promise<Outcome<void, 'cancelled' | 'cloudFailed'>>;
  reconnect: (() => Promise<boolean>) | null;
};

/** The folder for backups. Null where there is none to choose, as with iCloud. */
export function useFolder(): Folder | null {
  const folder = useDevice().cloud?.folder;
  const scheduler = useScheduler();
  const [name, setName] = useState<string | null>(null);
  useEffect(() => {
    const read = (): void => void folder?.name().then(setName);
    read();
    // The scheduler reports after any screen chooses a folder.
    return scheduler?.subscribe((status) => status.kind === 'running' || read());
  }, [folder, scheduler]);
  if (!folder) return null;
  return {
    name,
    reconnect: folder.reconnect,
    choose: async () => scheduler?.chooseFolder() ?? refuse('cloudFailed'),
  };
}
