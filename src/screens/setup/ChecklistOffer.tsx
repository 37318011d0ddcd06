import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checklistPutAwaySetting } from '../../core/setup/settings';
import { itemsAtom, useSetting, useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';
import { useNavigator } from '../routes';

/** Home's offer of the starter checklist, from the first item until it is put away or finished. */
export function ChecklistOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const store = useStore();
  const toast = useToast();
  const [problem, succeeded] = useProblem();
  const hasItems = useAtomValue(itemsAtom).size > 0;
  const isPutAway = useSetting(checklistPutAwaySetting);
  if (!hasItems || isPutAway) return null;

  async function putAway(): Promise<void> {
    if (succeeded(await store.set(checklistPutAwaySetting, true)))
      toast(t('setup.offer.putAwayDone'));
  }

  return (
    <Card>
      <Text>{t('setup.offer.message')}</Text>
      <ButtonRow>
        <Button label={t('setup.offer.open')} onPress={() => navigation.navigate('Checklist')} />
        <Button
          label={t('setup.offer.putAway')}
          spoken={t('setup.offer.putAwaySpoken')}
          onPress={putAway}
        />
      </ButtonRow>
      <Notice message={problem} />
    </Card>
  );
}
