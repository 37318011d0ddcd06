import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { compile } from './compile';
import { faultsIn, parseSource, readSource, searchFolder } from './source';

test('the vocabulary is consistent', () => {
  expect(faultsIn(readSource())).toEqual([]);
});

test('the compiled vocabulary is current (if not, `npm run vocabulary`) and under 1 MB', () => {
  const committed = readFileSync(join(searchFolder, 'vocabulary.generated.json'), 'utf8');
  expect(compile(readSource()) === committed).toBe(true);
  expect(committed.length).toBeLessThan(1_000_000);
});

test.each([
  ['a < b', 'x.txt:1: "b" is not a key.'],
  ['a\nb: a', 'x.txt:2: "a" is already a key at x.txt:1.'],
  ['a < b\nb < a', 'x.txt:1: "a" is a kind of itself.'],
  ['a\n? leak > b', 'x.txt:2: "b" is not a key.'],
  ['Torch', 'x.txt:1: write "Torch" in plain small letters.'],
])('a fault in %j is named with its line', (text, fault) => {
  expect(faultsIn(parseSource('x.txt', text))).toContain(fault);
});

test.each(['[lamps]', '? leak', 'a < b < c'])('the line %j is refused', (line) => {
  expect(() => parseSource('x.txt', line)).toThrow('x.txt:1');
});
