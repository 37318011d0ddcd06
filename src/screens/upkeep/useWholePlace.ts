import type { Item } from '../../core/home/types';
import { usePlace } from '../item/usePlace';

/** An item's own place on one line, whether or not it is lent. Empty if none is written down. */
export function useWholePlace(item: Item): string {
  return [item.whereText, ...usePlace(item)].filter(Boolean).join(', ');
}
