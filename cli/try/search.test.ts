// Guards ranking quality on model-labelled homes, through the command that scores are taken with.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './search';

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const gain = (ranks: number[]) =>
  ranks
    .filter((rank) => rank >= 0 && rank < 10)
    .reduce((sum, rank) => sum + 1 / Math.log2(rank + 2), 0);

test.each(['home-us', 'home-uk', 'home-au'])(
  '%s keeps its nDCG@10 and its empty answers',
  async (name) => {
    const path = join(__dirname, `../../src/core/search/fixtures/${name}.json`);
    const print = jest.spyOn(console, 'log').mockImplementation(() => {});
    await run([path]);
    const results: string[][] = JSON.parse(print.mock.lastCall![0]);
    print.mockRestore();

    const queries: { q: string; relevant: string[] }[] = JSON.parse(
      readFileSync(path, 'utf8'),
    ).queries;
    const scores = queries.flatMap(({ relevant }, at) =>
      relevant.length > 0
        ? gain(relevant.map((id) => results[at]!.indexOf(id))) / gain([...relevant.keys()])
        : [],
    );
    expect(mean(scores)).toBeGreaterThan(0.98);
    expect(
      queries.filter(({ relevant }, at) => relevant.length === 0 && results[at]!.length > 0),
    ).toEqual([]);
  },
);
