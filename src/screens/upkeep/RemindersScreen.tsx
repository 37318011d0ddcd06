import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { ListScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ItemRow } from '../item/ItemRow';
import { useNavigator } from '../routes';
import { ReminderCard } from './ReminderCard';
import { useChooseItem } from './useChooseItem';
import { useRemindedItems } from './useRemindedItems';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigator();
  const chooseItem = useChooseItem();
  const items = useRemindedItems();
  // The order stays as it was on arrival, so that a second tap on Done cannot land on another.
  const [positions] = useState(() => new Map(items.map(({ id }, index) => [id, index])));
  const positionOf = ({ id }: { id: string }): number => positions.get(id) ?? -1;

  async function add(): Promise<void> {
    const item = await chooseItem(t('upkeep.reminder.chooseItem'));
    if (item) navigation.navigate('EditReminder', { itemId: item.id });
  }

  return (
    <ListScreen
      title={t('upkeep.reminder.listTitle')}
      entries={[...items].sort((a, b) => positionOf(a) - positionOf(b))}
      keyOf={({ id }) => id}
      renderEntry={(item) => (
        <ReminderCard item={item}>
          <ItemRow item={item} />
        </ReminderCard>
      )}
      after={<Button kind="filled" icon={Plus} label={t('upkeep.reminder.add')} onPress={add} />}
    >
      {items.length === 0 ? <Text>{t('upkeep.reminder.none')}</Text> : null}
    </ListScreen>
  );
}
