import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { Item } from '../../core/home/types';
import { byName } from '../../core/text';
import { itemsAtom } from '../../state/home';

/** What is kept directly in an item, from A to Z. */
export function useContents(itemId: string): Item[] {
  const items = useAtomValue(itemsAtom);
  return useMemo(
    () => [...items.values()].filter((item) => item.containerId === itemId).sort(byName),
    [items, itemId],
  );
}
