import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../core/outcome';
import type { problems } from '../../strings/common';

type Report = (outcome: Outcome<unknown, keyof typeof problems | 'cancelled'>) => boolean;

/** The words for the last refusal, for a `Notice`, and a function that notes an outcome's fate. */
export function useProblem(): [problem: string | null, succeeded: Report] {
  const { t } = useTranslation();
  const [reason, setReason] = useState<keyof typeof problems | null>(null);
  const succeeded: Report = (outcome) => {
    setReason(outcome.ok || outcome.reason === 'cancelled' ? null : outcome.reason);
    return outcome.ok;
  };
  return [reason && t(`problems.${reason}`), succeeded];
}
