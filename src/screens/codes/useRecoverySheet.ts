import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExportedFile } from '../../core/capabilities/files';
import type { Secret } from '../../core/codes/secret';
import { wordsOf } from '../../core/codes/words';
import { newExport, removeExport } from '../../core/home/exports';
import type { Outcome, WriteProblem } from '../../core/outcome';
import { useDevice } from '../../state/home';

/** The one-page recovery sheet, once it is written. Its file goes when the component does. */
export function useRecoverySheet(secret: Secret): Outcome<ExportedFile, WriteProblem> | undefined {
  const { t } = useTranslation();
  const device = useDevice();
  const [sheet, setSheet] = useState<Outcome<ExportedFile, WriteProblem>>();

  useEffect(() => {
    const { title, introduction, sections } = t('codes.sheet', { returnObjects: true });
    const file = newExport(title, 'pdf', 'application/pdf');
    async function write(): Promise<void> {
      const { writeRecoverySheet } = await import('../../core/guide/recoverySheet');
      const written = await writeRecoverySheet(device, file, wordsOf(secret), {
        language: t('common.language'),
        madeOn: t('codes.sheet.madeOn', { when: device.clock.now() }),
        title,
        introduction,
        sections,
      });
      setSheet(written.ok ? { ok: true, value: file } : written);
    }
    const done = write().catch(() => setSheet({ ok: false, reason: 'writeFailed' }));
    return () => void done.then(() => removeExport(device, file));
  }, [device, secret, t]);

  return sheet;
}
