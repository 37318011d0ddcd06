import { useStore as useAtoms } from 'jotai';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportedFile } from '../../core/capabilities/files';
import { aboutHomeSetting } from '../../core/guide/aboutHome';
import { lastGuideSetting, recordOfGuide } from '../../core/guide/lastGuide';
import { maskCodes } from '../../core/guide/maskCodes';
import type { GuideProblem, MadeGuide } from '../../core/guide/writeGuide';
import { newExport, removeExport } from '../../core/home/exports';
import { guideOrderAtom } from '../../state/guide';
import { useStore } from '../../state/home';
import { guideWording } from '../../strings/guidePaper';

export type Making =
  | { state: 'notOrdered' }
  | { state: 'making'; share: number }
  | { state: 'failed'; reason: Exclude<GuideProblem, 'cancelled'> }
  | { state: 'made'; file: ExportedFile; guide: MadeGuide; password?: string };

const progressStep = 0.02;

/** Makes the guide that was just ordered. Leaving the screen stops that, and removes the file. */
export function useMadeGuide(): Making {
  const { t } = useTranslation();
  const store = useStore();
  const atoms = useAtoms();
  const [order] = useState(() => atoms.get(guideOrderAtom));
  const [making, setMaking] = useState<Making>(
    order ? { state: 'making', share: 0 } : { state: 'notOrdered' },
  );

  useEffect(() => {
    if (!order) return undefined;
    atoms.set(guideOrderAtom, null);
    const signal = { aborted: false };
    const name = maskCodes(store.setting(aboutHomeSetting).name);
    const title = name ? t('guide.fileName', { name }) : t('guide.paper.title');
    const file = newExport(title, 'pdf', 'application/pdf');
    let shown = 0;
    const onProgress = (share: number): void => {
      if (share - shown < progressStep) return;
      shown = share;
      setMaking({ state: 'making', share });
    };

    async function make(): Promise<void> {
      const { writeGuide } = await import('../../core/guide/writeGuide');
      const { home } = store;
      const made = await writeGuide(store, file.path, {
        ...order,
        wording: guideWording(t),
        signal,
        onProgress,
      });
      if (signal.aborted) return;
      if (made.ok) {
        await store.set(
          lastGuideSetting,
          recordOfGuide(home, made.value.codeCount > 0, store.device.clock.now()),
        );
        setMaking({ state: 'made', file, guide: made.value, password: order?.password });
      } else if (made.reason !== 'cancelled') setMaking({ state: 'failed', reason: made.reason });
    }

    const done = make().catch(() => setMaking({ state: 'failed', reason: 'writeFailed' }));
    return () => {
      signal.aborted = true;
      void done.then(() => removeExport(store.device, file));
    };
  }, [atoms, order, store, t]);
  return making;
}
