import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { layoutFaults } from './layoutFaults';

export type Layout = { width: number; scale: number };

export const usualLayout: Layout = { width: 390, scale: 1 };

/** Sets the browser's font size, as a person would in its settings, and the window's size. */
export async function arrange(page: Page, { width, scale }: Layout) {
  await page.evaluate(
    (size) => (document.documentElement.style.fontSize = `${size}px`),
    16 * scale,
  );
  // The height differs with the scale, since the app looks at the font size when the window changes.
  const height = (width === 320 ? 568 : 844) + Math.floor(scale);
  await page.setViewportSize({ width, height });
  await painted(page);
}

export async function paint(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await painted(page);
}

function painted(page: Page) {
  return page.evaluate(async () => {
    for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
  });
}

/** Measures again before reporting, since a picture may still have been finding its size. */
export async function faultsInLayout(page: Page): Promise<string[]> {
  if ((await page.evaluate(layoutFaults)).length === 0) return [];
  await page.waitForTimeout(400);
  return page.evaluate(layoutFaults);
}

export async function axeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    // Contrast is held to the stricter 7:1 by layoutFaults, in a tenth of the time.
    const rules = { 'color-contrast': { enabled: false } };
    const { violations } = await window.axe.run({ rules, resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 160)}`);
  });
}

/** Every piece of visible or spoken text. */
export function textsOnScreen(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('#root *, [role=dialog] *')]
      .filter((element) => element.checkVisibility() && !element.matches('textarea, span'))
      .flatMap((element) => [
        element.getAttribute('aria-label') ?? '',
        [...element.childNodes].some((node) => node instanceof Text) ? element.textContent : '',
      ]),
  );
}

export function currentRoute(page: Page): Promise<string> {
  return page.evaluate(() => {
    let route = { state: history.state.state, name: '' };
    while (route.state)
      route = route.state.routes[route.state.index ?? route.state.routes.length - 1];
    return route.name === 'Tabs' ? 'Home' : route.name;
  });
}
