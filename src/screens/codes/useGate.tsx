import { useTranslation } from 'react-i18next';
import { gateKind, passScreenLock, relyOnScreenLock, type GatePass } from '../../core/codes/gate';
import { areWordsConfirmed } from '../../core/codes/recovery';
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
  const { recover, ensureSecret } = useRecovery();
  const showWords = useRecoveryWords();

  const tell = (title: string, message: string): Promise<null> =>
    ask({ title, message, answers: [], cancelLabel: t('common.close') });

  const askForNewPin = (earlierPass?: GatePass): Promise<GatePass | null> =>
    show<GatePass>({
      title: t('codes.pin.chooseTitle'),
      content: (close) => <ChoosePinForm earlierPass={earlierPass} onChosen={close} />,
    });

  async function chooseFirstPin({ offersWords = true }: Options): Promise<GatePass | null> {
    const pass = await askForNewPin();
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
    return (await recover('forgotPin')) ? passGate(options) : null;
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
        return chooseFirstPin(options);
      case 'lockRemoved':
        return tell(t('codes.lock.removedTitle'), t('codes.lock.removed'));
    }
  }

  return {
    async pass(options = {}) {
      const pass = await passGate(options);
      return pass && (options.needsSecret === false || (await ensureSecret())) ? pass : null;
    },
    async prepare() {
      const kind = await gateKind(store);
      if (kind === 'choosePin' && !(await chooseFirstPin({}))) return false;
      if (kind === 'screenLock') {
        const noted = await relyOnScreenLock(store);
        if (!noted.ok) {
          await tell(t('common.crash.title'), t(`problems.${noted.reason}`));
          return false;
        }
      }
      return ensureSecret();
    },
    confirmWords: async (pass) => areWordsConfirmed(store) || showWords(pass),
    changePin: async (pass) => (await askForNewPin(pass)) !== null,
  };
}
