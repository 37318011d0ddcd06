import type { Item } from '../../core/home/types';
import { lazyScreen } from '../app/lazyScreen';

export type ItemChooserProps = { onChoose(item: Item): void; accepts?(item: Item): boolean };

/** A searchable list of items, for a sheet. The vocabulary is loaded only when it is shown. */
export const ItemChooser = lazyScreen<ItemChooserProps>(
  async () => (await import('./ItemChoices')).ItemChoices,
);
