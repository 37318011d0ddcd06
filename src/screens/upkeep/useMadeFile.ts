import { useEffect, useEffectEvent, useState } from 'react';
import type { ExportedFile } from '../../core/capabilities/files';
import { removeExport } from '../../core/home/exports';
import { writeProblem, type Outcome, type WriteProblem } from '../../core/outcome';
import { useDevice } from '../../state/home';

type Made<Value> = Outcome<Value, WriteProblem | 'cancelled'>;

/** Writes a file to hand over; null until it is done. Leaving the screen stops and removes it. */
export function useMadeFile<Value>(
  file: ExportedFile,
  write: (signal: { aborted: boolean }) => Promise<Made<Value>>,
): Made<Value> | null {
  const device = useDevice();
  const [made, setMade] = useState<Made<Value> | null>(null);
  const start = useEffectEvent(write);
  useEffect(() => {
    const signal = { aborted: false };
    const done = start(signal)
      .catch(writeProblem)
      .then((outcome) => signal.aborted || setMade(outcome));
    return () => {
      signal.aborted = true;
      void done.then(() => removeExport(device, file));
    };
  }, [device, file]);
  return made;
}
