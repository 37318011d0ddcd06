import type { TFunction } from 'i18next';
import type { Summary } from '../../core/backup/snapshot';

type Counts = { items: number; rooms: number };

function wordsFor(t: TFunction, { items, rooms }: Counts): Record<keyof Counts, string> {
  return {
    items: t('common.itemCount', { count: items }),
    rooms: t('backup.restore.roomCount', { count: rooms }),
  };
}

export function homeCounts(t: TFunction, counts: Counts): string {
  return t('backup.restore.held', wordsFor(t, counts));
}

export function backupCounts(t: TFunction, summary: Summary): string {
  const photos = t('backup.restore.photoCount', { count: summary.files.length });
  return t('backup.restore.holds', { ...wordsFor(t, summary), photos });
}
