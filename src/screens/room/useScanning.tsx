import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Scanner } from '../../core/capabilities/scanner';
import type { NewScan, ScanAdded } from '../../core/scan/addScan';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/toasts';

type Target = { id: string; name?: string };

type Scanning = {
  /** Walks the room and saves the scan. Null if that was cancelled or failed. */
  scanRoom(scanner: Scanner, room: Target): Promise<ScanAdded | null>;
  saveScan(room: Target, scan: NewScan): Promise<ScanAdded | null>;
  /** A scan that could not be saved is kept, so that `scanRoom` need not walk the room again. */
  hasUnsaved: boolean;
  /** What went wrong, if anything did. */
  notice: ReactNode;
};

export function useScanning(): Scanning {
  const { t } = useTranslation();
  const store = useStore();
  const toast = useToast();
  const { files, links } = store.device;
  const [unsaved, setUnsaved] = useState<NewScan | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const denied = t('problems.cameraDenied');

  async function walk(scanner: Scanner): Promise<NewScan | null> {
    const scanned = await scanner.scan({
      coaching: t('room.scan.coaching'),
      finish: t('room.scan.finish'),
      cancel: t('common.cancel'),
    });
    if (!scanned.ok) {
      const { reason } = scanned;
      if (reason === 'cameraDenied') setProblem(denied);
      else if (reason !== 'cancelled') setProblem(t(`room.scan.problems.${reason}`));
      return null;
    }
    const { geometry, modelPath } = scanned.value;
    const file = (await import('../../core/scan/readScan')).readScanFile(geometry);
    if (file.ok) return { file: file.value, modelPath };
    await files.remove(modelPath);
    setProblem(
      t(`room.scan.problems.${file.reason === 'scanHasNoWalls' ? file.reason : 'scanFailed'}`),
    );
    return null;
  }

  async function saveScan(room: Target, scan: NewScan): Promise<ScanAdded | null> {
    const added = await (await import('../../core/scan/addScan')).addScan(store, room, scan);
    setUnsaved(added.ok ? null : scan);
    setProblem(added.ok ? null : t(`problems.${added.reason}`));
    if (!added.ok) return null;
    const { carriedPins, waitingPins } = added.value;
    if (waitingPins > 0) toast(t('room.pin.waiting', { count: waitingPins }));
    else
      toast(
        carriedPins > 0 ? t('room.scan.carried', { count: carriedPins }) : t('room.scan.saved'),
      );
    return added.value;
  }

  return {
    async scanRoom(scanner, room) {
      setProblem(null);
      const scan = unsaved ?? (await walk(scanner));
      return scan && saveScan(room, scan);
    },
    saveScan,
    hasUnsaved: unsaved !== null,
    notice: (
      <Notice message={problem}>
        {problem === denied && links.openSettings ? (
          <Button label={t('common.openSettings')} onPress={links.openSettings} />
        ) : null}
      </Notice>
    ),
  };
}
