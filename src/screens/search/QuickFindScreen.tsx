import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { quickSubjects, type QuickSubject } from '../../core/search/quickFinds';
import { useQuickFind } from '../../state/search';
import { Button } from '../../ui/Button';
import { ListScreen, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { GoneScreen } from '../app/GoneScreen';
import { ItemDetail } from '../item/ItemDetailScreen';
import { ItemRow } from '../item/ItemRow';
import { useNavigator, type PropsOf } from '../routes';
import { MainFind } from './MainFind';

export function QuickFindScreen({ route }: PropsOf<'QuickFind'>): ReactNode {
  // A link can name anything.
  const { subject } = route.params;
  return quickSubjects.includes(subject) ? <Finds subject={subject} /> : <GoneScreen />;
}

function Finds({ subject }: { subject: QuickSubject }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const { items, lacksMain } = useQuickFind(subject);
  const [first] = items;
  const title = t(`home.quickFind.${subject}`);
  const add = { icon: Plus, label: t(`search.quick.${subject}.add`) };
  const newItem = { name: t(`search.quick.${subject}.name`) };

  if (!first) {
    return (
      <Screen title={title}>
        <Text>{t(`search.quick.${subject}.none`)}</Text>
        {/* In place of this screen, or Back from the new item would show the same item again. */}
        <Button {...add} kind="filled" onPress={() => navigation.replace('ItemEditor', newItem)} />
      </Screen>
    );
  }
  if (items.length === 1) return <ItemDetail key={first.id} item={first} />;
  // No key or code is likelier to be wanted than another.
  const leadsWithShutoff = !lacksMain && subject !== 'keys' && subject !== 'codes';
  return (
    <ListScreen
      title={title}
      entries={leadsWithShutoff ? items.slice(1) : items}
      keyOf={({ id }) => id}
      renderEntry={(item) => <ItemRow item={item} />}
      after={
        lacksMain ? (
          <Button {...add} onPress={() => navigation.navigate('ItemEditor', newItem)} />
        ) : null
      }
    >
      {leadsWithShutoff ? (
        <>
          <MainFind item={first} />
          <Text kind="heading">{t('search.otherFinds')}</Text>
        </>
      ) : null}
    </ListScreen>
  );
}
