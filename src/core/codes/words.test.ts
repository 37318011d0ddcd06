import fc from 'fast-check';
import { secretFrom } from './secret';
import { readWords, wordsOf } from './words';

const fixed = () => secretFrom(Uint8Array.from({ length: 16 }, (_, at) => at * 17 + 3));

test('any secret comes back from its words', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ minLength: 16, maxLength: 16 }), async (bytes) => {
      const secret = await secretFrom(bytes);
      expect(await readWords(wordsOf(secret).join(' '), [secret.id])).toEqual({
        ok: true,
        value: secret,
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['capitals and commas', (words) => words.join(', ').toUpperCase()],
  ['odd spacing', (words) => `\u00a0 ${words.join(' \t\r\n')}  `],
  ['numbering', (words) => words.map((word, at) => `${at + 1}) ${word}`).join('\n')],
  [
    'two numbered columns read across',
    (words) =>
      words
        .slice(0, 6)
        .map((word, at) => `${at + 1}. ${word} ${at + 7}. ${words[at + 6]}`)
        .join('\n'),
  ],
])('words are read despite %s', async (_, typed) => {
  const secret = await fixed();
  expect(await readWords(typed(wordsOf(secret)), [secret.id])).toMatchObject({ ok: true });
});

test('a slip is pointed at', async () => {
  const secret = await fixed();
  const words = wordsOf(secret);
  const read = (typed) => readWords(typed.join(' '), [secret.id]);

  expect(await read(words.slice(1))).toMatchObject({ reason: 'wordCount', count: 11 });
  expect(await read(words.with(6, 'zebraa'))).toMatchObject({ reason: 'unknownWord', position: 7 });
  expect(await read(words.with(2, 'zebra'))).toMatchObject({ reason: 'wrongWord', position: 3 });
  expect(await read(words.with(0, words[1]).with(1, words[0]))).toMatchObject({
    reason: 'wordsSwapped',
    position: 1,
  });
  expect(await readWords(words.join(' '), ['another'])).toMatchObject({ reason: 'wrongWords' });
});

test('any text gets a plain refusal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 200 }), async (text) => {
      expect(await readWords(text, ['id'])).toMatchObject({ ok: false });
    }),
    { seed: 1, numRuns: 200 },
  );
});
