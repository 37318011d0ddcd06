import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { problems } from '../../strings/common';
import { lists } from '../../strings/lists';

type OwnReason = keyof typeof lists.refusals;
type Refused = { reason: OwnReason | keyof typeof problems | 'cancelled'; row?: number };

const isOwn = (reason: string): reason is OwnReason => reason in lists.refusals;

/** Like `useProblem`, with the refusals that only lists have. Null clears it. */
export function useListProblem(): [
  problem: string | null,
  report: (refused: Refused | null) => void,
] {
  const { t } = useTranslation();
  const [refused, report] = useState<Refused | null>(null);
  if (!refused || refused.reason === 'cancelled') return [null, report];
  const { reason, row = 1 } = refused;
  return [isOwn(reason) ? t(`lists.refusals.${reason}`, { row }) : t(`problems.${reason}`), report];
}
