import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { remindedItems, type RemindedItem } from '../../core/upkeep/due';
import { itemsAtom } from '../../state/home';

export function useRemindedItems(): RemindedItem[] {
  const items = useAtomValue(itemsAtom);
  return useMemo(() => remindedItems(items), [items]);
}
