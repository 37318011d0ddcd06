import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../core/limits';
import { ok } from '../../core/outcome';
import { lendItem } from '../../core/upkeep/loans';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { useFormProblem } from './useFormProblem';

type Props = { itemId: string; onLent(borrower: string): void };

export function LendForm({ itemId, onLent }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [borrower, setBorrower] = useState('');
  const [problem, succeeded] = useFormProblem();

  async function lend(): Promise<void> {
    const lent = await store.change((edit) => lendItem(edit, itemId, borrower));
    if (succeeded(lent)) onLent(borrower.trim());
  }

  return (
    <>
      <Field
        label={t('upkeep.lend.name')}
        value={borrower}
        limit={limits.lentTo}
        error={problem}
        autoCapitalize="words"
        onChangeText={(text) => (setBorrower(text), succeeded(ok()))}
        onSubmitEditing={() => void lend()}
      />
      <Button kind="filled" label={t('common.save')} onPress={lend} />
    </>
  );
}
