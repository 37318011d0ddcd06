// The days on which a reminder falls. Each is counted from the start, never from the one before,
// so that the 31st comes back after a short month.
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import type { Reminder } from '../home/types';
import { dayOf, noonOf, type Day } from './days';

export type Repeat = Pick<Reminder, 'every' | 'unit'>;

export type Schedule = Repeat & Pick<Reminder, 'startDay'>;

export const mostRepeats = { week: 52, month: 60, year: 25 } as const;

const longestDays = { week: 7, month: 31, year: 366 } as const;
const dayInMilliseconds = 24 * 60 * 60 * 1000;

const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / dayInMilliseconds;

/** The start day is repeat 0. */
export function dayOfRepeat({ every, unit, startDay }: Schedule, index: number): Day {
  const start = noonOf(startDay);
  const steps = every * index;
  if (unit === 'week') return dayOf(addWeeks(start, steps));
  return dayOf(addMonths(start, unit === 'year' ? 12 * steps : steps));
}

/** The index of the first repeat that is on or after a day. */
export function firstRepeatFrom(schedule: Schedule, day: Day): number {
  const longest = schedule.every * longestDays[schedule.unit];
  let index = Math.max(0, Math.floor(daysBetween(schedule.startDay, day) / longest));
  while (dayOfRepeat(schedule, index) < day) index += 1;
  return index;
}

/**
 * When a job that was done today is next due. It counts for the nearest repeat, so the days stay
 * those in the person's calendar, and a job done very late is not due again at once.
 */
export function dueAfterDoing(reminder: Reminder, today: Day): Day {
  const index = firstRepeatFrom(reminder, today);
  const coming = dayOfRepeat(reminder, index);
  const isNearer =
    daysBetween(today, coming) < daysBetween(dayOfRepeat(reminder, index - 1), today);
  const next = isNearer ? dayOfRepeat(reminder, index + 1) : coming;
  return next > reminder.dueDay ? next : reminder.dueDay;
}
