import { useTranslation } from 'react-i18next';
import { containersOf } from '../../core/home/places';
import { useStore } from '../../state/home';
import { useAsk } from '../../ui/sheets';

type ConfirmMove = (itemIds: readonly string[], roomId?: string | null) => Promise<boolean>;

/** Says first when moving items to another room would remove pins, their contents' included. */
export function useMoveQuestion(): ConfirmMove {
  const { t } = useTranslation();
  const store = useStore();
  const ask = useAsk();

  return async (itemIds, roomId) => {
    if (roomId === undefined) return true;
    const { home } = store;
    const moving = new Set(itemIds);
    const lost = [...home.pins.values()].filter((pin) => {
      const item = home.items.get(pin.itemId);
      if (!item || pin.roomId === roomId) return false;
      return [item, ...containersOf(home, item)].some(({ id }) => moving.has(id));
    });
    const [first] = lost;
    if (!first) return true;
    const room = home.rooms.get(first.roomId)?.name ?? '';
    const sure = await ask({
      title: t('item.editor.pinsQuestion', { count: lost.length }),
      message: t('item.editor.pinsDetail', { count: lost.length, room }),
      answers: [{ value: true, label: t('item.editor.pinsConfirm'), kind: 'filled' }],
    });
    return sure === true;
  };
}
