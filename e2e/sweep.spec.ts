// Looks at every state of the app at each width, text size and colour scheme.
import { join } from 'node:path';
import { serve } from '../cli/serve';
import { buildWithEntry } from '../demo/buildWithEntry';
import { sampleAbout, sampleRooms } from '../demo/sampleItems';
import { expect, test as base } from './support/test';
import {
  arrange,
  axeViolations,
  currentRoute,
  faultsInLayout,
  paint,
  textsOnScreen,
  usualLayout,
} from './sweep/inspect';
import { untranslatedWords } from './sweep/pseudoLocale';
import { tourGroups } from './sweep/tours';

const test = base.extend({
  server: [
    async ({ browserName: _ }, provide, { parallelIndex }) => {
      const folder = await buildWithEntry(
        join(__dirname, 'sweep/entry.ts'),
        `sweep-${parallelIndex}`,
      );
      const server = await serve(folder, 0);
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const layouts = [320, 390, 1024].flatMap((width) =>
  [1, 2, 3.571].map((scale) => ({ width, scale })),
);

/** With SHOTS set, pictures of each state go to `.cache/sweep`, to be looked at. */
async function photograph(page, name: string) {
  if (process.env.SHOTS)
    await page.screenshot({ path: `.cache/sweep/${name.replace(/[^\w.]+/g, '-')}.png` });
}

async function inEveryLayout(page, name: string) {
  const faults: string[] = [];
  for (const scheme of ['light', 'dark'] as const) {
    await paint(page, scheme);
    for (const layout of layouts) {
      await arrange(page, layout);
      const where = `${layout.width} wide, scale ${layout.scale}, ${scheme}`;
      const found = await faultsInLayout(page);
      // What axe checks changes only between the side-by-side and the stacked layout.
      const isUsual = scheme === 'light' && layout.width === 390 && layout.scale === 1;
      const isHardest = scheme === 'dark' && layout.width === 320 && layout.scale > 3;
      if (isUsual || isHardest) {
        found.push(...(await axeViolations(page)));
        await photograph(page, `${scheme} ${name}`);
      }
      faults.push(...found.map((fault) => `${fault} (${where})`));
    }
  }
  return faults;
}

const typedByPeople = new Set([
  ...JSON.stringify([sampleAbout, sampleRooms, 'Stopcock trombone room json junk txt Item PIN'])
    .toLowerCase()
    .match(/\p{L}+/gu),
]);

async function inPseudoLocale(page, name: string) {
  const untranslated = (await textsOnScreen(page)).filter((text) =>
    untranslatedWords(text).some(
      (word) => !/^[wm]+$/i.test(word) && !typedByPeople.has(word.toLowerCase()),
    ),
  );
  const faults = untranslated.map((text) => `Untranslated: "${text.slice(0, 80)}"`);
  await photograph(page, `pseudo ${name}`);
  for (const layout of [
    { width: 320, scale: 1 },
    { width: 320, scale: 3.571 },
  ]) {
    await arrange(page, layout);
    faults.push(...(await faultsInLayout(page)).map((fault) => `${fault} (scale ${layout.scale})`));
  }
  return faults;
}

async function walk(page, tours, language: string, inspect) {
  const report: Record<string, string[]> = {};
  await arrange(page, usualLayout);
  for (const [number, { at, flags = '', steps }] of tours.entries()) {
    await page.goto(`/?${language}&${flags}&tour=${number}#/${at}`);
    for (const step of steps) {
      if (typeof step === 'function') {
        await step(page);
        continue;
      }
      const shown = page.locator('#root, [role=dialog]').getByText(step.waitsFor);
      await expect(shown.filter({ visible: true }).first()).toBeVisible();
      if (step.route) await expect.poll(() => currentRoute(page)).toBe(step.route);
      const name = `${step.route} at ${at}: ${step.waitsFor}`;
      const faults = await inspect(page, name);
      const firstOfEach = new Map(
        faults.reverse().map((fault) => [fault.replace(/\(.*\)$/, ''), fault]),
      );
      if (faults.length > 0) report[name] = [...firstOfEach.values()];
      await arrange(page, usualLayout);
    }
  }
  return report;
}

for (const [group, tours] of Object.entries(tourGroups)) {
  for (const [language, inspect] of Object.entries({
    english: inEveryLayout,
    pseudo: inPseudoLocale,
  })) {
    test(`the sweep of ${group}, in ${language}`, async ({ page, faults }) => {
      test.setTimeout(600_000);
      expect(await walk(page, tours, language, inspect)).toEqual({});
      const unplanned = faults.filter((fault) => !fault.includes('A planned crash'));
      faults.splice(0, Infinity, ...unplanned);
    });
  }
}

test('every route is in the sweep', async ({ page }) => {
  await page.goto('/?empty');
  const swept = Object.values(tourGroups).flatMap((tours) =>
    tours.flatMap(({ steps }) => steps.map(({ route }) => route)),
  );
  const routes = await (await page.waitForFunction(() => window.routeNames)).jsonValue();
  expect(routes.filter((route) => !swept.includes(route))).toEqual([]);
});

test('the sweep notices each kind of fault', async ({ page }) => {
  await page.setContent(`<main style="font-size: 20px">
    <p style="font-size: 16px">small</p>
    <p style="color: #767676">faint</p>
    <p style="width: 30px; overflow: hidden">clipped</p>
    <p>under</p><p style="margin-top: -43px">over</p>
    <div role="button" style="width: 47px; height: 47px"></div>
    <div style="width: 2000px; height: 1px"></div>
  </main>`);
  const kinds = (await faultsInLayout(page)).map((fault) => fault.split(' ')[0]);
  expect(kinds.sort()).toEqual([
    'Clipped',
    'Contrast',
    'Overlapping',
    'Sideways',
    'Target',
    'Text',
  ]);
  expect((await axeViolations(page)).join()).toContain('aria-command-name');
  expect(untranslatedWords('⟦Hello ⟦there⟧⟧ friend')).toEqual(['friend']);
});
