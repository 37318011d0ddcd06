import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import {
  choosePin,
  gateKind,
  passScreenLock,
  relyOnScreenLock,
  type GatePass,
} from '../../core/codes/gate';
import { homeSecret } from '../../core/codes/keyring';
import { areWordsConfirmed, resetPin } from '../../core/codes/recovery';
import { useStore } from '../../state/home';
import { useAsk, useSheet } from '../../ui/sheets';
import { ChoosePinForm, EnterPinForm } from './PinForms';
import { useRecovery } from './useRecovery';
import { useRecoveryWords } from './useRecoveryWords';

type Options = {
  /** False for a restore, which brings its own secret. */
  needsSecret?: boolean;
  /** Whether choosing a first PIN offers the recovery words. False where they come next anyway. */
  offersWords?: boolean;
};

export type Gate = {
  /** Asks for the passcode or PIN, and for the words if the secret is missing. Null if refused. */
  pass(options?: Options): Promise<GatePass | null>;
  /** Before a code is stored: makes sure that something will guard it, asking as little as can be. */
  prepare(): Promise<boolean>;
  /** Before a backup: true once the recovery words are on paper and two have been typed back. */
  confirmWords(pass: GatePass): Promise<boolean>;
  /** Asks for a new PIN, in place of the gate that was just passed. */
  changePin(pass: GatePass): Promise<boolean>;
};

export function useGate(): Gate {
  const { t } = useTranslation();
  const store = useStore();
  const show = useSheet();
  const ask = useAsk();
  const { askForWords, ensureSecret } = useRecovery();
  const showWords = useRecoveryWords();

  const tell = (title: string, message: string): Promise<null> =>
    ask({ title, message, answers: [], cancelLabel: t('common.close') });

  const askForNewPin = (
    save: ComponentProps<typeof ChoosePinForm>['save'],
  ): Promise<GatePass | null> =>
    show<GatePass>({
      title: t('codes.pin.chooseTitle'),
      content: (close) => <ChoosePinForm save={save} onChosen={close} />,
    });

  async function offerWords(
    pass: GatePass | null,
    { offersWords = true }: Options,
  ): Promise<GatePass | null> {
    if (!pass || !offersWords || areWordsConfirmed(store)) return pass;
    const wanted = await ask({
      title: t('codes.words.offerTitle'),
      message: t('codes.words.offer'),
      answers: [{ value: true, label: t('codes.words.offerYes'), kind: 'filled' }],
      cancelLabel: t('codes.words.offerNo'),
    });
    if (wanted) await showWords(pass);
    return pass;
  }

  async function askForPin(options: Options): Promise<GatePass | null> {
    const answer = await show<GatePass | 'forgot'>({
      title: t('codes.pin.enterTitle'),
      keepsFocus: true,
      content: (close) => <EnterPinForm onPassed={close} onForgot={() => close('forgot')} />,
    });
    if (answer !== 'forgot') return answer;
    const words = await askForWords();
    if (!words) return null;
    const secret = words === 'startAgain' ? null : words;
    return offerWords(await askForNewPin((pin) => resetPin(store, pin, secret)), options);
  }

  async function askForScreenLock(): Promise<GatePass | null> {
    const passed = await passScreenLock(store, t('codes.lock.prompt'));
    if (passed.ok) return passed.value;
    if (passed.reason === 'cancelled') return null;
    const { reason } = passed;
    const message = reason === 'lockFailed' ? t('codes.lock.failed') : t(`problems.${reason}`);
    return tell(t('codes.lock.failedTitle'), message);
  }

  async function passGate(options: Options): Promise<GatePass | null> {
    switch (await gateKind(store)) {
      case 'screenLock':
        return askForScreenLock();
      case 'pin':
        return askForPin(options);
      case 'choosePin':
        return offerWords(await askForNewPin((pin) => choosePin(store, pin)), options);
      case 'lockRemoved':
        return tell(t('codes.lock.removedTitle'), t('codes.lock.removed'));
    }
  }

  const pass: Gate['pass'] = async (options = {}) => {
    const passed = await passGate(options);
    return passed && (options.needsSecret === false || (await ensureSecret(passed)))
      ? passed
      : null;
  };

  return {
    pass,
    async prepare() {
      const kind = await gateKind(store);
      const isGuarded =
        kind === 'screenLock' ? (await relyOnScreenLock(store)).ok : kind !== 'choosePin';
      return (isGuarded && (await homeSecret(store)).ok) || (await pass()) !== null;
    },
    confirmWords: async (passed) => areWordsConfirmed(store) || showWords(passed),
    changePin: async (passed) =>
      (await askForNewPin((pin) => choosePin(store, pin, passed))) !== null,
  };
}
