// A reminder as an iCalendar file, so that the person's own calendar does the alerting.
import ical, { ICalAlarmType, ICalEventRepeatingFreq, ICalEventTransparency } from 'ical-generator';
import type { ICalRepeatingOptions } from 'ical-generator';
import type { ExportedFile } from '../capabilities/files';
import type { Device } from '../device';
import type { Reminder } from '../home/types';
import { ok, writeProblem, type Outcome, type WriteProblem } from '../outcome';
import { dayOf, type Day } from './days';
import type { RemindedItem } from './due';
import { dayOfRepeat, firstRepeatFrom } from './schedule';

type Series = { firstDay: Day; rule: ICalRepeatingOptions };

export type CalendarWording = { title: string; description: string };

const { WEEKLY, MONTHLY, YEARLY } = ICalEventRepeatingFreq;
const frequencies = { week: WEEKLY, month: MONTHLY, year: YEARLY };
const lastDayOfMonth = [-1];
const alertSecondsAfterMidnight = 9 * 60 * 60;
const monthsInCentury = 1200;

const isInFebruary = (day: Day): boolean => day.slice(5, 7) === '02';
const yearOf = (day: Day): number => Number(day.slice(0, 4));

/**
 * A calendar skips a month that lacks the day, where we fall back to its last day. The rule that
 * says so, BYSETPOS, is misread by common parsers, so the 29th and 30th get a February series.
 */
function seriesOf(reminder: Reminder, from: Day): Series[] {
  const { every, unit, startDay } = reminder;
  const first = firstRepeatFrom(reminder, from);
  const firstDay = dayOfRepeat(reminder, first);
  const date = Number(startDay.slice(8));
  if (unit === 'week' || date <= 28) {
    return [{ firstDay, rule: { freq: frequencies[unit], interval: every } }];
  }
  const months = unit === 'year' ? 12 * every : every;
  const monthly = { freq: MONTHLY, interval: months };
  if (date === 31) return [{ firstDay, rule: { ...monthly, byMonthDay: lastDayOfMonth } }];

  const days = Array.from({ length: Math.ceil(monthsInCentury / months) }, (_, index) =>
    dayOfRepeat(reminder, first + index),
  );
  const februaries = days.filter(isInFebruary);
  const ordinary = days.find((day) => !isInFebruary(day));
  const [february, nextFebruary] = februaries;
  const series: Series[] = [];
  if (ordinary) {
    const doubled = februaries.filter((day) => day.endsWith(`-${date}`));
    const exclude = doubled.length > 0 ? doubled : undefined;
    series.push({ firstDay: ordinary, rule: { ...monthly, byMonthDay: [date], exclude } });
  }
  if (february && nextFebruary) {
    const interval = 12 * (yearOf(nextFebruary) - yearOf(february));
    series.push({
      firstDay: february,
      rule: { freq: MONTHLY, interval, byMonthDay: lastDayOfMonth },
    });
  }
  return series;
}

/** All-day events, which belong to no time zone. None starts in the past. */
export function calendarText(item: RemindedItem, wording: CalendarWording, now: Date): string {
  const today = dayOf(now);
  const { reminder } = item;
  const calendar = ical({ prodId: { company: 'Home Guide', product: 'Reminders' } });
  const from = reminder.dueDay > today ? reminder.dueDay : today;
  for (const [index, { firstDay, rule }] of seriesOf(reminder, from).entries()) {
    calendar.createEvent({
      // The same id and a higher sequence make a calendar replace the entry that it has.
      id: `home-guide-${item.id}-${index}`,
      sequence: Math.floor(now.getTime() / 60_000),
      stamp: now,
      start: firstDay,
      allDay: true,
      repeating: rule,
      summary: wording.title,
      description: wording.description,
      transparency: ICalEventTransparency.TRANSPARENT,
      alarms: [
        {
          type: ICalAlarmType.display,
          trigger: -alertSecondsAfterMidnight,
          description: wording.title,
        },
      ],
    });
  }
  return `${calendar.toString()}\r\n`;
}

export async function writeCalendar(
  { files, clock }: Device,
  file: ExportedFile,
  item: RemindedItem,
  wording: CalendarWording,
): Promise<Outcome<void, WriteProblem>> {
  const text = calendarText(item, wording, clock.now());
  return files.write(file.path, new TextEncoder().encode(text)).then(() => ok(), writeProblem);
}
