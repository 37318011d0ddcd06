import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { backup } from '../../strings/backup';

export type Reason = keyof typeof backup.problems | 'cancelled';

/** The words for a backup's last refusal, and a function that notes one or, given null, clears it. */
export function useBackupProblem(): [
  problem: string | null,
  note: (reason: Reason | null) => void,
] {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason | null>(null);
  return [reason && reason !== 'cancelled' ? t(`backup.problems.${reason}`) : null, setReason];
}
