import fc from 'fast-check';
import { findCodeInText } from './codeInText';

test.each([
  ['PIN 4471', '4471', 'PIN'],
  ['Alarm pin: 0042. Press enter after', '0042', 'Alarm pin. Press enter after'],
  ['password: maple!Otter42', 'maple!Otter42', 'password'],
  [
    'The Wi-Fi password is Sunflower22, all one word',
    'Sunflower22',
    'The Wi-Fi password, all one word',
  ],
  ['password is "correct horse"', 'correct horse', 'password'],
  ['password is sunflower', 'sunflower', 'password'],
  ['Combination 12-34-56', '12-34-56', 'Combination'],
  ['combo = 8 22 31', '8 22 31', 'combo'],
  ['the code for the side gate is 1984#', '1984#', 'the code for the side gate'],
  ['PIN4471', '4471', 'PIN'],
  ['Gate code C1945X', 'C1945X', 'Gate code'],
  ['Safe 2 code 7781', '7781', 'Safe 2 code'],
])('finds the code in %j', (text, code, rest) => {
  expect(findCodeInText(text)).toEqual({ code, rest });
});

test.each([
  'Rolling pin',
  'The password is on the back of the router',
  'password is written on the lid',
  'Password: see the blue folder',
  'Password book',
  'Zip code 90210',
  'Paint code 7029',
  'Error code E119 means low pressure',
  'Takes a 3 pin 240V plug',
  'Pull the pin, then aim',
  'Spinning 4471 wheel',
  'Barcode 5012345678900',
])('sees no code in %j', (text) => {
  expect(findCodeInText(text)).toBeNull();
});

test('moving codes out always ends, and only ever shortens the text', () => {
  const pieces = fc.constantFrom(
    'PIN',
    'password',
    'code',
    ' ',
    ':',
    ' is ',
    '"',
    '4471',
    'a',
    '.',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 30 }), (parts) => {
      const text = parts.join('');
      const found = findCodeInText(text);
      if (!found) return;
      expect(text).toContain(found.code);
      expect(found.rest.length).toBeLessThanOrEqual(text.length - found.code.length);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a code that is left does not hide the next', () => {
  expect(findCodeInText('Filter code 2020, alarm PIN 4471', new Set(['2020']))).toEqual({
    code: '4471',
    rest: 'Filter code 2020, alarm PIN',
  });
});
