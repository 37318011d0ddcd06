import { execFileSync } from 'node:child_process';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { must, openStore, testDevice } from '../../platform/test/testDevice';
import { blankItem, saveItem } from '../home/items';
import type { Reminder } from '../home/types';
import { calendarText } from './calendar';
import { noonOf, typedDay } from './days';
import { isDue } from './due';
import { markDone, saveReminder, type ReminderInput } from './reminders';
import { dayOfRepeat, dueAfterDoing, mostRepeats } from './schedule';

const reminderOf = (startDay: string, every: number, unit: Reminder['unit']): Reminder => ({
  task: '',
  every,
  unit,
  startDay,
  dueDay: startDay,
});

const firstDays = (reminder: Reminder, count: number) =>
  Array.from({ length: count }, (_, index) => dayOfRepeat(reminder, index));

const itemWith = (reminder: Reminder) => ({
  ...blankItem,
  id: 'filter',
  hasCode: false,
  createdAt: '',
  updatedAt: '',
  reminder,
});

const eventsIn = (text: string) =>
  new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');

const calendarOf = (reminder: Reminder, today = reminder.startDay, title = 'Filter') =>
  calendarText(itemWith(reminder), { title, description: '' }, noonOf(today));

/** The first days of all the file's events, as Mozilla's ical.js expands them. */
function calendarDays(text: string, count: number) {
  const days = eventsIn(text).flatMap((event) => {
    const repeats = new ICAL.Event(event).iterator();
    return Array.from({ length: count }, () => repeats.next().toString());
  });
  return days.sort().slice(0, count);
}

const anyDay = fc
  .record({
    year: fc.integer({ min: 2024, max: 2040 }),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.oneof(fc.integer({ min: 1, max: 27 }), fc.integer({ min: 28, max: 31 })),
  })
  .map(({ year, month, day }) => typedDay({ year: `${year}`, month: `${month}`, day: `${day}` }))
  .filter((day) => day !== null);

const anyReminder = fc
  .tuple(anyDay, fc.constantFrom('week', 'month', 'month', 'year'), fc.nat())
  .map(([day, unit, seed]) => reminderOf(day, 1 + (seed % mostRepeats[unit]), unit));

test.each([
  ['2027-01-31', 1, 'month', '2027-01-31 2027-02-28 2027-03-31 2027-04-30'],
  ['2027-12-30', 1, 'month', '2027-12-30 2028-01-30 2028-02-29 2028-03-30'],
  ['2027-02-28', 1, 'month', '2027-02-28 2027-03-28 2027-04-28 2027-05-28'],
  ['2027-08-29', 6, 'month', '2027-08-29 2028-02-29 2028-08-29 2029-02-28 2029-08-29'],
  ['2026-11-30', 3, 'month', '2026-11-30 2027-02-28 2027-05-30 2027-08-30'],
  ['2028-02-29', 1, 'year', '2028-02-29 2029-02-28 2030-02-28 2031-02-28 2032-02-29'],
  ['2096-02-29', 4, 'year', '2096-02-29 2100-02-28 2104-02-29'],
  ['2027-03-07', 2, 'week', '2027-03-07 2027-03-21 2027-04-04'],
] as const)('from %s, every %i %s falls on the same days here and in a calendar', (...row) => {
  const [start, every, unit, days] = row;
  const expected = days.split(' ');
  const reminder = reminderOf(start, every, unit);
  expect(firstDays(reminder, expected.length)).toEqual(expected);
  expect(calendarDays(calendarOf(reminder), expected.length)).toEqual(expected);
});

test('any calendar file, made on any day, expands to the days still to come', () => {
  fc.assert(
    fc.property(anyReminder, fc.nat(5), (reminder, passed) => {
      const count = reminder.unit === 'year' || reminder.every > 24 ? 4 : 30;
      const days = firstDays(reminder, passed + count).slice(passed);
      expect(calendarDays(calendarOf(reminder, days[0]), count)).toEqual(days);
    }),
    { seed: 9, numRuns: 300 },
  );
});

test('the entry lasts all day in no time zone, with an alert at nine', () => {
  const text = calendarOf(reminderOf('2027-04-06', 3, 'month'));
  const [event] = eventsIn(text);
  expect(new ICAL.Event(event).startDate.isDate).toBe(true);
  expect(text).not.toContain('TZID');
  const trigger = event!.getFirstSubcomponent('valarm')!.getFirstPropertyValue('trigger');
  expect((trigger as ICAL.Duration).toSeconds()).toBe(9 * 3600);
});

test('typed text stays text in the file, whose lines are at most 75 bytes', () => {
  const tricky = 'a;b,c\\n "d"\nEND:VEVENT\nBEGIN:VEVENT';
  const anyTitle = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 160, size: 'max' });
  fc.assert(
    fc.property(anyTitle, (title) => {
      const text = calendarOf(reminderOf('2027-04-06', 3, 'month'), undefined, title);
      const stored = new TextDecoder().decode(new TextEncoder().encode(text));
      expect(eventsIn(stored).map((event) => new ICAL.Event(event).summary)).toEqual([title]);
      for (const line of text.split('\r\n')) expect(Buffer.byteLength(line)).toBeLessThan(76);
    }),
    { seed: 9, examples: [[tricky], ['滤'.repeat(80)], ['🚰'.repeat(80)]] },
  );
});

test('days are local, and a calendar file holds the same days, in every time zone', () => {
  const zones = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Asia/Kathmandu'];
  // Santiago has no midnight on 5 September 2027.
  const reminder = reminderOf('2027-08-05', 1, 'month');
  const program = `
    const { dayOf } = require('./days.ts');
    const { dayOfRepeat } = require('./schedule.ts');
    const { calendarText } = require('./calendar.ts');
    const item = ${JSON.stringify(itemWith(reminder))};
    const now = new Date('2027-01-06T10:30:00Z');
    console.log(JSON.stringify(${JSON.stringify(zones)}.map((zone) => {
      process.env.TZ = zone;
      const text = calendarText(item, { title: 'Filter', description: '' }, now);
      return { today: dayOf(now), second: dayOfRepeat(item.reminder, 1), text };
    })));`;
  const printed = execFileSync(process.execPath, ['--require', 'tsx/cjs', '-e', program], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  const results: { today: string; second: string; text: string }[] = JSON.parse(printed);

  expect(results.map(({ today }) => today.slice(8))).toEqual(['07', '05', '06', '06']);
  for (const { second, text } of results) {
    expect(second).toBe('2027-09-05');
    expect(calendarDays(text, 2)).toEqual(['2027-08-05', '2027-09-05']);
  }
});

test.each([
  ['on the day', '2027-01-31', '2027-04-30'],
  ['a week early', '2027-01-24', '2027-04-30'],
  ['a month late', '2027-02-28', '2027-04-30'],
  ['just before the next one', '2027-04-25', '2027-07-31'],
  ['years late', '2031-02-02', '2031-04-30'],
  ['long before it is due', '2026-11-02', '2027-01-31'],
])('a quarterly job done %s', (_, today, next) => {
  expect(dueAfterDoing(reminderOf('2027-01-31', 3, 'month'), today)).toBe(next);
});

test('after Done nothing is due, and a second Done changes nothing', () => {
  fc.assert(
    fc.property(anyReminder, anyDay, (reminder, today) => {
      const done = { ...reminder, dueDay: dueAfterDoing(reminder, today) };
      expect(isDue(done, today)).toBe(false);
      expect(dueAfterDoing(done, today)).toBe(done.dueDay);
    }),
    { seed: 9 },
  );
});

test.each([
  ['2027', '2', '29', null],
  ['2028', ' 2', '29', '2028-02-29'],
  ['2027', '13', '1', null],
  ['27', '1', '1', null],
  ['2027', '', '1', null],
  ['2027', '1', '1.5', null],
])('the typed day %s %s %s is %s', (year, month, day, expected) => {
  expect(typedDay({ year, month, day })).toBe(expected);
});

describe('a stored reminder', () => {
  async function filter() {
    const device = testDevice();
    device.world.time = noonOf('2027-01-31').getTime();
    const store = await openStore(device);
    must(await store.change((edit) => saveItem(edit, { id: 'filter', name: 'Filter' })));
    const monthly = { task: '', every: 1, unit: 'month', firstDue: 'afterInterval' } as const;
    const save = (input: Partial<ReminderInput>) =>
      store.change((edit) => saveReminder(edit, 'filter', { ...monthly, ...input }));
    return { world: device.world, store, save, item: () => store.home.items.get('filter')! };
  }

  test('keeps the 31st through a change of wording and Done, and never counts as an edit', async () => {
    const { world, store, save, item } = await filter();
    const { updatedAt } = item();
    must(await save({}));
    world.time = noonOf('2027-02-28').getTime();
    must(await save({ task: 'Rinse it', firstDue: 'unchanged' }));
    expect(item().reminder).toMatchObject({ task: 'Rinse it', dueDay: '2027-02-28' });

    must(await store.change((edit) => markDone(edit, 'filter')));
    expect(item()).toMatchObject({ reminder: { dueDay: '2027-03-31' }, updatedAt });
    expect(item().checkedAt).toBe(noonOf('2027-02-28').toISOString());
  });

  test('is refused just past its limits', async () => {
    const { save, item } = await filter();
    for (const every of [0, -1, 1.5, NaN, 61]) {
      expect(await save({ every })).toEqual({ ok: false, reason: 'reminderInvalid' });
    }
    expect(await save({ task: 'x'.repeat(81) })).toEqual({ ok: false, reason: 'textTooLong' });
    expect(item().reminder).toBeNull();
    must(await save({ every: 60, task: 'x'.repeat(80) }));
  });
});
