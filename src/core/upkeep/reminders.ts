import type { Edit } from '../home/edit';
import { saveItem, type ItemInput, type ItemProblem } from '../home/items';
import type { Reminder } from '../home/types';
import { ok, refuse, type Outcome } from '../outcome';
import { isLongerThan, tidyLine } from '../text';
import { dayOf, type Day } from './days';
import { markItem } from './marks';
import { dayOfRepeat, dueAfterDoing, mostRepeats, type Repeat } from './schedule';

export const longestTask = 80;

/** When a reminder is next due: a whole interval from today, as it is now, or on a given day. */
export type FirstDue = 'afterInterval' | 'unchanged' | { on: Day };

export type ReminderInput = Repeat & { task: string; firstDue: FirstDue };

export function isValidRepeat({ every, unit }: Repeat): boolean {
  return Number.isInteger(every) && every >= 1 && every <= mostRepeats[unit];
}

function plannedReminder(
  { task, every, unit, firstDue }: ReminderInput,
  earlier: Reminder | null,
  today: Day,
): Reminder {
  const plan = { task: tidyLine(task), every, unit };
  if (typeof firstDue === 'object') return { ...plan, startDay: firstDue.on, dueDay: firstDue.on };
  if (firstDue === 'unchanged' && earlier) {
    const { startDay, dueDay } = earlier;
    const repeatsAsBefore = earlier.every === every && earlier.unit === unit;
    return { ...plan, startDay: repeatsAsBefore ? startDay : dueDay, dueDay };
  }
  const schedule = { ...plan, startDay: today };
  return { ...schedule, dueDay: dayOfRepeat(schedule, 1) };
}

/** `code` is the item's new code, where one was moved out of the task. */
export function saveReminder(
  edit: Edit,
  itemId: string,
  input: ReminderInput,
  code?: ItemInput['code'],
): Outcome<void, ItemProblem | 'reminderInvalid'> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  if (!isValidRepeat(input)) return refuse('reminderInvalid');
  const reminder = plannedReminder(input, item.reminder, dayOf(new Date(edit.now)));
  if (isLongerThan(reminder.task, longestTask)) return refuse('textTooLong');
  return code
    ? saveItem(edit, { id: itemId, reminder, code })
    : markItem(edit, itemId, { reminder });
}

/** Doing the job also shows that the thing is still there. */
export function markDone(edit: Edit, itemId: string): Outcome<void, 'itemGone'> {
  const item = edit.home.items.get(itemId);
  if (!item) return refuse('itemGone');
  if (!item.reminder) return ok();
  const dueDay = dueAfterDoing(item.reminder, dayOf(new Date(edit.now)));
  return markItem(edit, itemId, { reminder: { ...item.reminder, dueDay }, checkedAt: edit.now });
}

export function removeReminder(edit: Edit, itemId: string): Outcome<void, 'itemGone'> {
  return markItem(edit, itemId, { reminder: null });
}
