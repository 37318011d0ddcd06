import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { guideChoicesSetting } from '../../core/guide/choices';
import { passwordProblem, type PasswordProblem } from '../../core/guide/password';
import { itemsInGuide } from '../../core/guide/selection';
import { guideOrderAtom } from '../../state/guide';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { useSheet } from '../../ui/sheets';
import { useGate } from '../codes/useGate';

/** Passes the gate and asks for a password, as needed. True once the preview may be opened. */
export function useOrderGuide(): (includeCodes: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const show = useSheet();
  const setOrder = useSetAtom(guideOrderAtom);

  return async (includeCodes) => {
    const printsCodes =
      includeCodes && itemsInGuide(store.home).some((item) => item.hasCode && item.codeInGuide);
    const codesPass = printsCodes ? await gate.pass() : undefined;
    if (codesPass === null) return false;
    const password = store.setting(guideChoicesSetting).asksForPassword
      ? await show<string>({
          title: t('guide.password.title'),
          content: (close) => <PasswordForm onChosen={close} />,
        })
      : undefined;
    if (password === null) return false;
    setOrder({ codesPass, password });
    return true;
  };
}

function PasswordForm({ onChosen }: { onChosen(password: string): void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<PasswordProblem | null>(null);
  const choose = (): void => {
    // A space that a keyboard added at the end could never be seen or passed on.
    const password = typed.trim();
    const found = passwordProblem(password);
    setProblem(found);
    if (!found) onChosen(password);
  };
  return (
    <>
      <Field
        label={t('guide.password.label')}
        hint={t('guide.password.hint')}
        secret="shown"
        value={typed}
        error={problem && t(`guide.password.${problem}`)}
        onChangeText={setTyped}
        onSubmitEditing={choose}
      />
      <Button kind="filled" label={t('guide.password.use')} onPress={choose} />
    </>
  );
}
