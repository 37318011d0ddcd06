import { useTranslation } from 'react-i18next';
import type { Item } from '../../core/home/types';
import { useContainers, useRoom } from '../../state/home';

/** What an item is in, innermost first and ending with its room: "In Safe", "Study". */
export function usePlace(item: Item): string[] {
  const { t } = useTranslation();
  const room = useRoom(item.roomId);
  const containers = useContainers(item).map(({ name }) => t('item.inside', { name }));
  return room ? [...containers, room.name] : containers;
}

/** Who has an item, or the container that it is in. Empty if it is at home. */
export function useBorrower(item: Item): string {
  return [item, ...useContainers(item)].find(({ lentTo }) => lentTo)?.lentTo ?? '';
}
