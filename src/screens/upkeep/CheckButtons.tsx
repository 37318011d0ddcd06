import Check from 'lucide-react-native/icons/check';
import MoveRight from 'lucide-react-native/icons/move-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { dayOf } from '../../core/upkeep/days';
import { getItemBack } from '../../core/upkeep/loans';
import { markChecked } from '../../core/upkeep/marks';
import { useStore } from '../../state/home';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/toasts';
import { useProblem } from '../app/useProblem';
import { useNavigator } from '../routes';
import { useToday } from './useToday';

/** `inList` has the screen reader name the item with each button. */
type Props = { item: Item; inList?: boolean };

/** "I moved it" and "Still there", or for a lent item "I got it back", with the last check. */
export function CheckButtons({ item, inList }: Props): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const toast = useToast();
  const today = useToday();
  const [problem, succeeded] = useProblem();
  const checkedAt = item.checkedAt === null ? null : new Date(item.checkedAt);
  const isCheckedToday = checkedAt !== null && dayOf(checkedAt) === today;
  const named = (label: string): { label: string; spoken?: string } => ({
    label,
    spoken: inList ? t('upkeep.forItem', { label, name: item.name }) : undefined,
  });

  async function check(): Promise<void> {
    if (succeeded(await store.change((edit) => markChecked(edit, item.id)))) {
      toast(t('upkeep.checkedToday'));
    }
  }

  async function getBack(): Promise<void> {
    if (succeeded(await store.change((edit) => getItemBack(edit, item.id)))) {
      toast(t('upkeep.isBack'));
    }
  }

  return (
    <>
      <ButtonRow>
        <Button
          {...named(t('upkeep.movedIt'))}
          icon={MoveRight}
          onPress={() => navigation.navigate('MoveItem', { itemId: item.id })}
        />
        {item.lentTo ? (
          <Button {...named(t('upkeep.gotItBack'))} icon={Undo2} onPress={getBack} />
        ) : (
          <Button {...named(t('upkeep.stillThere'))} icon={Check} onPress={check} />
        )}
      </ButtonRow>
      {item.lentTo && inList ? <Button {...named(t('upkeep.stillLent'))} onPress={check} /> : null}
      <Notice message={problem} />
      {checkedAt || inList ? (
        <Text kind="small" {...(isCheckedToday ? { tone: 'primary', face: 'bold' } : quiet)}>
          {isCheckedToday
            ? t('upkeep.checkedToday')
            : checkedAt
              ? t('upkeep.lastChecked', { when: checkedAt })
              : t('upkeep.addedOn', { when: new Date(item.createdAt) })}
        </Text>
      ) : null}
    </>
  );
}

const quiet = { tone: 'inkSoft' } as const;
