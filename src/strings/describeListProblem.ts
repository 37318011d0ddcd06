import type { TFunction } from 'i18next';
import type { Problem } from '../core/lists/problems';

/** A problem in a list as one sentence, after its sheet and row. */
export function describeListProblem(t: TFunction, { kind, subject, sheet, row }: Problem): string {
  const problem = t(`lists.problems.${kind}`, { subject: subject ?? '' });
  if (row && sheet) return t('lists.preview.sheetRow', { sheet, row, problem });
  if (row) return t('lists.preview.row', { row, problem });
  return sheet ? t('lists.preview.sheet', { sheet, problem }) : problem;
}
