import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { revealCodes } from '../../core/codes/codes';
import { useStore } from '../../state/home';
import { announce } from '../../ui/announce';
import { Button, ButtonRow } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/toasts';
import { useOnLeaving } from '../app/useOnLeaving';
import { CodeText, useSpokenCode } from './CodeText';
import { useGate } from './useGate';
import { useRecovery } from './useRecovery';

/** An item's code: masked until the gate is passed, and again on leaving the screen or the app. */
export function ItemCode({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const gate = useGate();
  const { openOldCodes } = useRecovery();
  const toast = useToast();
  const spoken = useSpokenCode();
  const [code, setCode] = useState<string | null>(null);
  const [problem, setProblem] = useState<'setAside' | 'copyFailed' | null>(null);
  useOnLeaving(() => setCode(null));

  async function open(): Promise<string | null> {
    setProblem(null);
    const pass = await gate.pass();
    if (!pass) return null;
    const opened = await revealCodes(store, pass, [itemId]);
    const text = (opened.ok && opened.value.get(itemId)) || null;
    if (text === null) setProblem('setAside');
    return text;
  }

  async function reveal(): Promise<void> {
    const text = await open();
    setCode(text);
    if (text !== null) announce(spoken(text));
  }

  async function copy(): Promise<void> {
    const text = code ?? (await open());
    if (text === null) return;
    if (await store.device.clipboard.copyPrivately(text)) toast(t('codes.copied'));
    else setProblem('copyFailed');
  }

  return (
    <Section title={t('codes.code')}>
      <CodeText code={code} />
      <ButtonRow>
        <Button
          icon={code === null ? Eye : EyeOff}
          label={t(code === null ? 'codes.show' : 'codes.hide')}
          onPress={code === null ? reveal : () => setCode(null)}
        />
        <Button icon={Copy} label={t('codes.copy')} onPress={copy} />
      </ButtonRow>
      <Notice message={problem && t(`codes.${problem}`)}>
        {problem === 'setAside' ? (
          <Button
            label={t('codes.typeOldWords')}
            onPress={async () => (await openOldCodes()) && setProblem(null)}
          />
        ) : null}
      </Notice>
    </Section>
  );
}
