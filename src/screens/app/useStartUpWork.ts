import { useEffect } from 'react';
import { tidyUp } from '../../core/home/tidyUp';
import { finishPendingTips } from '../../core/tips/tips';
import { useAutomaticBackup } from '../../state/backup';
import { useStore } from '../../state/home';

/** Long enough for the first screen, and the first thing looked up, to have the device alone. */
const quietMilliseconds = 3000;

/** Starts what runs behind the screens. */
export function useStartUpWork(): void {
  const store = useStore();
  useAutomaticBackup();
  useEffect(() => {
    // Before any screen can start a new export.
    void store.device.files.remove('cache/exports').catch(() => undefined);
    return store.device.clock.after(quietMilliseconds, () => {
      void tidyUp(store);
      void finishPendingTips(store);
    });
  }, [store]);

  useEffect(() => {
    const stop = store.subscribe((change) => {
      if (change.touched.items.length === 0 && change.touched.rooms.length === 0) return;
      stop();
      void store.device.erasableStorage?.askToKeep();
    });
    return stop;
  }, [store]);
}
