// Home needs this at start-up, so it stands apart from the rules that change reminders.
import type { Home, Item, Reminder } from '../home/types';
import { byName } from '../text';
import type { Day } from './days';

export type RemindedItem = Item & { reminder: Reminder };

export function hasReminder(item: Item): item is RemindedItem {
  return item.reminder !== null;
}

export function isDue({ dueDay }: Reminder, today: Day): boolean {
  return dueDay <= today;
}

/** The items that have a reminder, soonest first. */
export function remindedItems(items: Home['items']): RemindedItem[] {
  const time = ({ reminder }: RemindedItem): number => Date.parse(reminder.dueDay);
  return [...items.values()].filter(hasReminder).sort((a, b) => time(a) - time(b) || byName(a, b));
}
