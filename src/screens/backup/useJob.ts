import { useEffect, useRef, useState } from 'react';
import type { Job } from '../../core/backup/job';

type WatchedJob = {
  /** From 0 to 1, or null while nothing runs. */
  share: number | null;
  run<Result>(work: (job: Job) => Promise<Result>): Promise<Result>;
  cancel(): void;
};

/** Long work with progress. Closing the screen cancels it. */
export function useJob(): WatchedJob {
  const [share, setShare] = useState<number | null>(null);
  const current = useRef<object | null>(null);
  const cancel = (): void => void (current.current = null);
  useEffect(() => cancel, []);
  return {
    share,
    cancel,
    run(work) {
      const token = (current.current = {});
      setShare(0);
      return work({
        // Whole percents, so that thousands of photos do not draw the screen thousands of times.
        report: (done, total) => setShare(Math.floor((100 * done) / total) / 100),
        isCancelled: () => current.current !== token,
      }).finally(() => setShare(null));
    },
  };
}
