import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '../../core/outcome';
import { upkeep } from '../../strings/upkeep';
import type { SaveProblem } from '../item/useSaveItem';

type OwnProblem = keyof typeof upkeep.problems;

export type FormProblem = SaveProblem | OwnProblem;

type Report = (outcome: Outcome<unknown, FormProblem>) => boolean;

const isOwn = (reason: FormProblem): reason is OwnProblem => reason in upkeep.problems;

/** Like `useProblem`, for forms that also have refusals of their own. */
export function useFormProblem(): [problem: string | null, succeeded: Report] {
  const { t } = useTranslation();
  const [reason, setReason] = useState<FormProblem>('cancelled');
  const succeeded: Report = (outcome) => {
    setReason(outcome.ok ? 'cancelled' : outcome.reason);
    return outcome.ok;
  };
  if (reason === 'cancelled') return [null, succeeded];
  return [isOwn(reason) ? t(`upkeep.problems.${reason}`) : t(`problems.${reason}`), succeeded];
}
