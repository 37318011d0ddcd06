import { useTranslation } from 'react-i18next';
import type { GatePass } from '../../core/codes/gate';
import { homeSecret, secretIdSetting, type SecretProblem } from '../../core/codes/keyring';
import {
  recoverOldCodes,
  recoverSecret,
  setAsideSecretIds,
  startNewSecret,
} from '../../core/codes/recovery';
import type { Secret } from '../../core/codes/secret';
import type { Outcome } from '../../core/outcome';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { useAsk, useSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { WordsForm } from './WordsForm';

export type Recovery = {
  /** The secret that the typed words spell, or `startAgain` once that is agreed to. */
  askForWords(why?: string): Promise<Secret | 'startAgain' | null>;
  /** True once the home's secret is there to use, asking for the words if it is missing. */
  ensureSecret(pass: GatePass): Promise<boolean>;
  /** Asks for earlier words, to open the codes that were set aside under them. */
  openOldCodes(): Promise<boolean>;
};

export function useRecovery(): Recovery {
  const { t } = useTranslation();
  const store = useStore();
  const show = useSheet();
  const ask = useAsk();
  const toast = useToast();

  const askForWords: Recovery['askForWords'] = async (why) => {
    const secretId = store.setting(secretIdSetting);
    const answer = await show<Secret | 'noWords'>({
      title: t('codes.words.typeTitle'),
      content: (close) => (
        <>
          {why ? <Text>{why}</Text> : null}
          <WordsForm secretIds={secretId ? [secretId] : []} onSecret={close} />
          <Button kind="quiet" label={t('codes.words.none')} onPress={() => close('noWords')} />
        </>
      ),
    });
    if (answer !== 'noWords') return answer;
    return ask({
      title: t('codes.words.startAgainTitle'),
      message: t('codes.words.startAgain'),
      answers: [{ value: 'startAgain', label: t('codes.words.startAgainYes'), kind: 'danger' }],
    });
  };

  async function ensureSecret(_pass: GatePass): Promise<boolean> {
    let outcome: Outcome<unknown, SecretProblem> = await homeSecret(store);
    if (!outcome.ok && outcome.reason === 'secretMissing') {
      const answer = await askForWords(t('problems.secretMissing'));
      if (!answer) return false;
      outcome = await (answer === 'startAgain'
        ? startNewSecret(store)
        : recoverSecret(store, answer));
    }
    if (!outcome.ok) toast(t(`problems.${outcome.reason}`));
    return outcome.ok;
  }

  async function openOldCodes(): Promise<boolean> {
    const secretIds = await setAsideSecretIds(store);
    const opened = await show<true>({
      title: t('codes.typeOldWords'),
      content: (close) => (
        <WordsForm
          secretIds={secretIds}
          onSecret={async (secret) => {
            const mended = await recoverOldCodes(store, secret);
            return mended.ok ? close(true) : t(`problems.${mended.reason}`);
          }}
        />
      ),
    });
    if (opened) toast(t('codes.words.oldCodesBack'));
    return opened === true;
  }

  return { askForWords, ensureSecret, openOldCodes };
}
