import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { canHold, hasRoomForFavourite } from '../../core/home/items';
import type { Item } from '../../core/home/types';
import { byName } from '../../core/text';
import { setFavourite } from '../../core/upkeep/marks';
import { hasPlaceToLeave, moveItem } from '../../core/upkeep/move';
import { useStore } from '../../state/home';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { useAsk, useSheet } from '../../ui/sheets';
import { useToast } from '../../ui/toasts';
import { useNavigator } from '../routes';
import { LendForm } from './LendForm';
import { useChooseItem } from './useChooseItem';
import { useFormProblem } from './useFormProblem';

type Action = ComponentProps<typeof Row>;

/** What few people need, kept behind one button. */
export function MoreButton({ item }: { item: Item }): ReactNode {
  const { id: itemId } = item;
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigator();
  const show = useSheet();
  const ask = useAsk();
  const chooseItem = useChooseItem();
  const toast = useToast();
  const [problem, succeeded] = useFormProblem();

  function askWhichFavouriteGoes(): Promise<string | null> {
    const favourites = [...store.home.items.values()].filter((each) => each.favourite);
    return ask({
      title: t('upkeep.favourite.fullTitle'),
      message: t('upkeep.favourite.full', { count: favourites.length }),
      answers: favourites
        .sort(byName)
        .map(({ id, name }) => ({ value: id, label: t('upkeep.favourite.replace', { name }) })),
    });
  }

  async function toggleFavourite(): Promise<void> {
    const needsRoom = !item.favourite && !hasRoomForFavourite(store.home);
    const replacedId = needsRoom ? await askWhichFavouriteGoes() : undefined;
    if (replacedId === null) return;
    const saved = await store.change((edit) => {
      if (replacedId) setFavourite(edit, replacedId, false);
      return setFavourite(edit, itemId, !item.favourite);
    });
    if (succeeded(saved)) toast(t(`upkeep.favourite.${item.favourite ? 'removed' : 'added'}`));
  }

  async function lend(): Promise<void> {
    const name = await show<string>({
      title: t('upkeep.lend.title'),
      content: (close) => <LendForm itemId={itemId} onLent={close} />,
    });
    if (name) toast(t('item.lentTo', { name }));
  }

  async function putSomethingIn(): Promise<void> {
    const chosen = await chooseItem(
      t('upkeep.contents.addTitle', { name: item.name }),
      (other) => other.containerId !== itemId && canHold(store.home, item, other.id),
    );
    if (!chosen) return;
    if (hasPlaceToLeave(store.home, chosen)) {
      return navigation.navigate('MoveItem', { itemId: chosen.id, containerId: itemId });
    }
    const place = { whereText: '', roomId: item.roomId, containerId: itemId, newPhotos: [] };
    const moved = await store.change((edit) =>
      moveItem(edit, chosen.id, { ...place, removedPhotoIds: [] }),
    );
    if (succeeded(moved)) {
      toast(t('upkeep.contents.added', { name: chosen.name, container: item.name }));
    }
  }

  const actions: Action[] = [
    {
      icon: item.favourite ? StarOff : Star,
      title: t(item.favourite ? 'upkeep.favourite.remove' : 'upkeep.favourite.add'),
      detail: item.favourite ? undefined : t('upkeep.favourite.addDetail'),
      onPress: toggleFavourite,
    },
    {
      icon: CalendarClock,
      title: t(item.reminder ? 'upkeep.reminder.change' : 'upkeep.reminder.add'),
      onPress: () => navigation.navigate('EditReminder', { itemId }),
    },
    { icon: HandHelping, title: t('upkeep.lend.action'), onPress: lend },
    { icon: PackagePlus, title: t('upkeep.contents.add'), onPress: putSomethingIn },
    {
      icon: QrCode,
      title: t('upkeep.labels.action'),
      onPress: () => navigation.navigate('Labels', { itemId }),
    },
  ];

  async function choose(): Promise<void> {
    const chosen = await show<Action>({
      title: item.name,
      content: (close) =>
        actions.map((action) => (
          <Row key={action.title} {...action} onPress={() => close(action)} />
        )),
    });
    await chosen?.onPress();
  }

  return (
    <>
      <Button icon={Ellipsis} label={t('upkeep.more')} onPress={choose} />
      <Notice message={problem} />
    </>
  );
}
