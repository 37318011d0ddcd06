import { guessCategory, isKindOf, otherNames, shutoffOf } from './meaning';

test.each([
  ['Stopcock', 'water'],
  ['Rheem water heater', 'heating'],
  ['Subaru spare fob', 'keys'],
  ['Dog meds', 'pets'],
  ['Nurofen tablets', 'health'],
  ['Wi-Fi password', 'network'],
  ['Wills and POA', 'documents'],
  ['Allen key', 'other'],
  ['Water pistol', 'other'],
  ['文件', 'other'],
  ['', 'other'],
])('"%s" is filed under %s', (name, category) => expect(guessCategory(name)).toBe(category));

test.each([
  ['Water shut-off valve', 'water'],
  ['Shutoff for the water', 'water'],
  ['Main shutoff (gas)', 'gas'],
  ['Consumer unit', 'electric'],
  ['Stopcock key', null],
  ['Photo of the stopcock', null],
  ['Water filter', null],
  ['Toilet shutoff', null],
  ['Main valve', null],
])('"%s" turns off %s', (name, utility) => expect(shutoffOf({ name })).toBe(utility));

test('a vague shutoff takes its supply from its category or its other name', () => {
  expect(shutoffOf({ name: 'Main valve', category: 'gas' })).toBe('gas');
  expect(shutoffOf({ name: 'Red wheel', alsoCalled: 'stopcock' })).toBe('water');
});

test('the thing is the last noun of its name', () => {
  expect(isKindOf('Hall smoke detector', 'smoke alarm')).toBe(true);
  expect(isKindOf('Smoke alarm batteries', 'smoke alarm')).toBe(false);
});

test('other names leave out the name itself, and are not guessed for two things at once', () => {
  expect(otherNames('Stopcock')).toEqual(['water shutoff', 'stop tap']);
  expect(otherNames('Candles and matches')).toEqual([]);
});
