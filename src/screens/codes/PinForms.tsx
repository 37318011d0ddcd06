import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  isValidPin,
  passPin,
  pinLength,
  secondsUntilNextTry,
  type GatePass,
  type PinProblem,
} from '../../core/codes/gate';
import type { Outcome } from '../../core/outcome';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Field, type FieldHandle } from '../../ui/Field';
import { Text } from '../../ui/Text';

const pinField = { secret: 'hidden', inputMode: 'numeric' } as const;

type ChooseProps = {
  save(pin: string): Promise<Outcome<GatePass, PinProblem>>;
  onChosen(pass: GatePass): void;
};

export function ChoosePinForm({ save, onChosen }: ChooseProps): ReactNode {
  const { t } = useTranslation();
  const second = useRef<FieldHandle>(null);
  const [pin, setPin] = useState('');
  const [again, setAgain] = useState('');
  const [problems, setProblems] = useState<{ pin?: string; again?: string }>({});

  async function submit(): Promise<void> {
    if (!isValidPin(pin)) return setProblems({ pin: t('codes.pin.pinInvalid', pinLength) });
    if (pin !== again) return setProblems({ again: t('codes.pin.mismatch') });
    const chosen = await save(pin);
    if (chosen.ok) return onChosen(chosen.value);
    const { reason } = chosen;
    const isAboutPin = reason === 'pinInvalid' || reason === 'gateClosed';
    setProblems({
      again: isAboutPin ? t(`codes.pin.${reason}`, pinLength) : t(`problems.${reason}`),
    });
  }

  return (
    <>
      <Text>{t('codes.pin.chooseWhy')}</Text>
      <Field
        {...pinField}
        label={t('codes.pin.newPin')}
        hint={t('codes.pin.newPinHint', pinLength)}
        value={pin}
        error={problems.pin}
        onChangeText={(text) => (setPin(text), setProblems({}))}
        onSubmitEditing={() => second.current?.focus()}
      />
      <Field
        {...pinField}
        ref={second}
        label={t('codes.pin.again')}
        value={again}
        error={problems.again}
        onChangeText={(text) => (setAgain(text), setProblems({}))}
        onSubmitEditing={() => void submit()}
      />
      <Button kind="filled" label={t('codes.pin.set')} onPress={submit} />
    </>
  );
}

type EnterProps = { onPassed(pass: GatePass): void; onForgot(): void };

export function EnterPinForm({ onPassed, onForgot }: EnterProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState<string | null>(null);

  function wrongTryText(): string {
    const seconds = secondsUntilNextTry(store);
    if (seconds === 0) return t('codes.pin.wrong');
    if (seconds <= 90) return t('codes.pin.waitSeconds', { count: seconds });
    return t('codes.pin.waitMinutes', { count: Math.ceil(seconds / 60) });
  }

  async function submit(): Promise<void> {
    // What could not be any PIN costs no try.
    if (!isValidPin(pin)) return setProblem(t('codes.pin.pinInvalid', pinLength));
    const passed = await passPin(store, pin);
    if (passed.ok) return onPassed(passed.value);
    const { reason } = passed;
    const isAboutTries = reason === 'wrongPin' || reason === 'mustWait';
    setPin('');
    setProblem(isAboutTries ? wrongTryText() : t(`problems.${reason}`));
  }

  return (
    <>
      <Field
        {...pinField}
        autoFocus
        submitBehavior="submit"
        label={t('codes.pin.pin')}
        value={pin}
        error={problem}
        onChangeText={(text) => (setPin(text), setProblem(null))}
        onSubmitEditing={() => void submit()}
      />
      <Button kind="filled" label={t('codes.pin.unlock')} onPress={submit} />
      <Button kind="quiet" label={t('codes.pin.forgot')} onPress={onForgot} />
    </>
  );
}
