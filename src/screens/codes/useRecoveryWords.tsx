import { useTranslation } from 'react-i18next';
import type { GatePass } from '../../core/codes/gate';
import { homeSecret } from '../../core/codes/keyring';
import { areWordsConfirmed } from '../../core/codes/recovery';
import { useStore } from '../../state/home';
import { useSheet } from '../../ui/sheets';
import { useToast } from '../../ui/toasts';
import { useRecovery } from './useRecovery';

/** Shows the words and their sheet, and has two typed back. True once a copy has been checked. */
export function useRecoveryWords(): (pass: GatePass) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useStore();
  const show = useSheet();
  const toast = useToast();
  const { ensureSecret } = useRecovery();

  return async (pass) => {
    const secret = (await ensureSecret(pass)) && (await homeSecret(store));
    if (!secret || !secret.ok) return false;
    const { RecoveryWords } = await import('./RecoveryWords');
    const checked = await show<true>({
      title: t('codes.words.title'),
      cancelLabel: t('common.close'),
      content: (close) => (
        <RecoveryWords
          secret={secret.value}
          onChecked={() => close(true)}
          onHide={() => close(null)}
        />
      ),
    });
    if (checked) toast(t('codes.words.confirmed'));
    return areWordsConfirmed(store);
  };
}
