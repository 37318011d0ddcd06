import type { Item } from '../../core/home/types';
import { useSheet } from '../../ui/sheets';
import { ItemChooser } from '../search/ItemChooser';

type ChooseItem = (title: string, accepts?: (item: Item) => boolean) => Promise<Item | null>;

/** Asks for an item. Null if cancelled. */
export function useChooseItem(): ChooseItem {
  const show = useSheet();
  return (title, accepts) =>
    show<Item>({ title, content: (close) => <ItemChooser accepts={accepts} onChoose={close} /> });
}
