/**
 * Runs in the page, on the open sheet or else the screen, and lists what would be hard to read or
 * hit. It is sent to the browser as text, so it can use nothing from outside itself.
 */
export function layoutFaults(): string[] {
  const leastText = 17;
  const leastTarget = 48;
  const leastContrast = 7;
  const slack = 1.5;

  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const styleOf = (element: Element) => getComputedStyle(element);
  const nameOf = (element: Element) =>
    `"${(element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40)}"`;
  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest('[data-announcer], [data-testid=toast]');
  const ancestors = (element: Element | null): Element[] =>
    element ? [element, ...ancestors(element.parentElement)] : [];
  const scrolls = (element: Element) => /auto|scroll/.test(styleOf(element).overflowY);

  const channels = (colour: string) => (colour.match(/[\d.]+/g) ?? []).map(Number);
  function luminance(colour: string) {
    const [red, green, blue] = channels(colour).map((value) =>
      value / 255 <= 0.04045 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }
  function checkType(element: Element, colour = styleOf(element).color) {
    const size = parseFloat(styleOf(element).fontSize);
    if (size < leastText) faults.add(`Text of ${size}px: ${nameOf(element)}`);
    // Text in a drawing has no box behind it to compare with; the drawing's palette is tested.
    if (element instanceof SVGElement) return;
    const ground = ancestors(element)
      .map((each) => styleOf(each).backgroundColor)
      .find((each) => (channels(each)[3] ?? 1) === 1);
    const [darker, lighter] = [colour, ground ?? 'rgb(255, 255, 255)']
      .map(luminance)
      .sort((a, b) => a - b);
    const contrast = (lighter + 0.05) / (darker + 0.05);
    if (contrast < leastContrast)
      faults.add(`Contrast of ${contrast.toFixed(1)}: ${nameOf(element)}`);
  }

  const lines: { element: Element; layer?: Element; box: DOMRect }[] = [];
  const walker = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    if (!node.textContent!.trim() || element.closest('textarea') || !isShown(element)) continue;
    checkType(element);
    const range = document.createRange();
    // Spaces at the end of a line hang outside it, so measure the words alone.
    for (const word of node.textContent!.matchAll(/\S+/g)) {
      if (word.index > 400) break;
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const layer = ancestors(element).find(scrolls);
      for (const box of range.getClientRects()) lines.push({ element, layer, box });
    }
  }

  const frames = new Map<Element, { box: DOMRect; isScrolled: boolean }[]>();
  function framesOf(element: Element) {
    let isScrolled = false;
    return ancestors(element).flatMap((each) => {
      isScrolled ||= scrolls(each);
      const holdsText = styleOf(each).overflowX !== 'visible' || each.matches('[role=button]');
      return holdsText ? [{ box: each.getBoundingClientRect(), isScrolled }] : [];
    });
  }
  // A font's box is taller than its letters, and may stand out of a tight line.
  const ink = (box: DOMRect) => ({
    left: box.left + slack,
    right: box.right - slack,
    top: box.top + box.height * 0.2,
    bottom: box.bottom - box.height * 0.2,
  });
  for (const { element, box } of lines) {
    if (!frames.has(element)) frames.set(element, framesOf(element));
    const { left, right, top, bottom } = ink(box);
    const isCut = frames
      .get(element)!
      .some(
        ({ box: frame, isScrolled }) =>
          left < frame.left ||
          right > frame.right ||
          (!isScrolled && (top < frame.top || bottom > frame.bottom)),
      );
    if (isCut || left < 0 || right > innerWidth) faults.add(`Clipped text: ${nameOf(element)}`);
  }
  lines.sort((a, b) => a.box.top - b.box.top);
  lines.forEach((line, at) => {
    const a = ink(line.box);
    for (let next = at + 1; lines[next]?.box.top < a.bottom; next++) {
      const other = lines[next];
      const b = ink(other.box);
      const overlaps = a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      // A label in a drawing is drawn twice, the first time as its outline.
      const isOutline =
        line.element instanceof SVGElement && nameOf(other.element) === nameOf(line.element);
      if (overlaps && !isOutline && other.element !== line.element && other.layer === line.layer) {
        faults.add(`Overlapping text: ${nameOf(line.element)} and ${nameOf(other.element)}`);
      }
    }
  });

  for (const element of [document.documentElement, ...scope.querySelectorAll('div')]) {
    const isScroller = element === document.documentElement || scrolls(element);
    if (isScroller && element.scrollWidth > element.clientWidth + slack)
      faults.add('Sideways scrolling');
  }
  const roles = ['button', 'link', 'tab', 'switch', 'radio', 'checkbox'].map(
    (role) => `[role=${role}]`,
  );
  for (const control of scope.querySelectorAll(`${roles.join()}, input, textarea`)) {
    if (!isShown(control)) continue;
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < leastTarget - 0.5) {
      faults.add(`Target of ${Math.round(width)} by ${Math.round(height)}: ${nameOf(control)}`);
    }
    if (control.matches('input, textarea')) checkType(control);
    if (control.matches('textarea') && control.scrollHeight > control.clientHeight + 4) {
      faults.add(`Clipped text in a field: ${nameOf(control)}`);
    }
  }
  return [...faults];
}
