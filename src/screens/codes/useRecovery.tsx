import { useTranslation } from 'react-i18next';
import { homeSecret, secretIdSetting } from '../../core/codes/keyring';
import {
  recoverOldCodes,
  recoverSecret,
  setAsideSecretIds,
  startNewSecret,
} from '../../core/codes/recovery';
import type { Secret } from '../../core/codes/secret';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { useAsk, useSheet } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { WordsForm } from './WordsForm';

export type Recovery = {
  /** Mends a forgotten PIN or a missing secret, with the words or by starting again. */
  recover(trouble: 'forgotPin' | 'secretMissing'): Promise<boolean>;
  /** True once the home's secret is there to use, asking for the words if it is missing. */
  ensureSecret(): Promise<boolean>;
  /** Asks for earlier words, to open the codes that were set aside under them. */
  openOldCodes(): Promise<boolean>;
};

export function useRecovery(): Recovery {
  const { t } = useTranslation();
  const store = useStore();
  const show = useSheet();
  const ask = useAsk();
  const toast = useToast();

  async function startAgain(): Promise<boolean> {
    const sure = await ask({
      title: t('codes.words.startAgainTitle'),
      message: t('codes.words.startAgain'),
      answers: [{ value: true, label: t('codes.words.startAgainYes'), kind: 'danger' }],
    });
    if (!sure) return false;
    const started = await startNewSecret(store);
    if (!started.ok) toast(t(`problems.${started.reason}`));
    return started.ok;
  }

  const recover: Recovery['recover'] = async (trouble) => {
    const secretId = store.setting(secretIdSetting);
    const answer = await show<'recovered' | 'noWords'>({
      title: t('codes.words.typeTitle'),
      content: (close) => (
        <>
          {trouble === 'secretMissing' ? <Text>{t('problems.secretMissing')}</Text> : null}
          <WordsForm
            secretIds={secretId ? [secretId] : []}
            onSecret={async (secret: Secret) => {
              const mended = await recoverSecret(store, secret, {
                resetPin: trouble === 'forgotPin',
              });
              return mended.ok ? close('recovered') : t(`problems.${mended.reason}`);
            }}
          />
          <Button kind="quiet" label={t('codes.words.none')} onPress={() => close('noWords')} />
        </>
      ),
    });
    return answer === 'noWords' ? startAgain() : answer === 'recovered';
  };

  async function ensureSecret(): Promise<boolean> {
    const secret = await homeSecret(store);
    if (secret.ok) return true;
    if (secret.reason === 'secretMissing') return recover('secretMissing');
    toast(t(`problems.${secret.reason}`));
    return false;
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

  return { recover, ensureSecret, openOldCodes };
}
