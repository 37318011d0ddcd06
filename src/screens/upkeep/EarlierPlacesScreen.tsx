import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { forgetEarlierPlaces } from '../../core/upkeep/earlierPlaces';
import { useItem, useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { useAsk } from '../../ui/sheets';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { useProblem } from '../app/useProblem';
import { useNavigator, type PropsOf } from '../routes';
import { useEarlierWords } from './EarlierPlaces';

export function EarlierPlacesScreen({ route }: PropsOf<'EarlierPlaces'>): ReactNode {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const ask = useAsk();
  const wordsFor = useEarlierWords();
  const [problem, succeeded] = useProblem();
  const item = useItem(itemId);
  if (!item) return <GoneScreen />;

  async function forget(): Promise<void> {
    const sure = await ask({
      title: t('upkeep.earlier.forgetQuestion'),
      message: t('upkeep.earlier.forgetDetail'),
      answers: [{ value: true, label: t('upkeep.earlier.forgetConfirm'), kind: 'danger' }],
    });
    if (!sure) return;
    if (succeeded(await store.change((edit) => forgetEarlierPlaces(edit, itemId)))) {
      navigation.goBack();
    }
  }

  return (
    <ListScreen
      title={t('upkeep.earlier.listTitle', { name: item.name })}
      entries={item.earlierPlaces.map((place, index) => ({ ...wordsFor(place), index }))}
      keyOf={({ index }) => String(index)}
      renderEntry={({ title, detail }) => (
        <Card>
          <Text face="bold">{title}</Text>
          <Text kind="small" tone="inkSoft">
            {detail}
          </Text>
        </Card>
      )}
      after={
        item.earlierPlaces.length === 0 ? (
          <Text>{t('upkeep.earlier.none')}</Text>
        ) : (
          <>
            <Notice message={problem} />
            <Button kind="danger" label={t('upkeep.earlier.forget')} onPress={forget} />
          </>
        )
      }
    />
  );
}
