// Invisible text over a picture of text, as in a scanned book, so that Find and Copy still work.
import type { PDFDocument, Reference } from 'pdfkit';
import type { Size } from '../capabilities/photos';

const rightToLeft = '\\p{sc=Arabic}\\p{sc=Hebrew}\\p{sc=Syriac}\\p{sc=Thaana}';
const firstLetterIsRightToLeft = new RegExp(`^\\P{L}*[${rightToLeft}]`, 'u');
const rightToLeftWord = `[${rightToLeft}][${rightToLeft}\\p{M}]*`;
const rightToLeftRun = new RegExp(`(${rightToLeftWord}(?:[ \\p{P}]+${rightToLeftWord})*)`, 'u');

/** A one-byte font has this many codes. */
const mostCharacters = 255;
const glyphWidth = 500;

export function startsRightToLeft(text: string): boolean {
  return firstLetterIsRightToLeft.test(text);
}

/** PDF readers expect characters in the order that they stand on the page. */
function leftToRight(line: string): string[] {
  const runs = line.split(rightToLeftRun).map((run, index) => {
    if (index % 2 === 1) return [...run].reverse();
    if (!startsRightToLeft(line)) return [...run];
    return run
      .split(/^( +)|( +)$/)
      .reverse()
      .flatMap((part) => [...(part ?? '')]);
  });
  return (startsRightToLeft(line) ? runs.reverse() : runs).flat();
}

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

function unicodeMap(characters: readonly string[]): string {
  const entries = characters.map((character, index) => {
    const units = character.split('').map((unit) => hex(unit.charCodeAt(0), 4));
    return `1 beginbfchar <${hex(index + 1, 2)}> <${units.join('')}> endbfchar`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CMapName /Hidden def /CMapType 2 def 1 begincodespacerange <00> <ff> endcodespacerange',
    ...entries,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** A font whose glyphs are all blank, and whose codes from 1 stand for the characters. */
function blankFont(document: PDFDocument, characters: readonly string[]): Reference {
  const stream = (content: string): Reference => {
    const reference = document.ref();
    reference.end(content);
    return reference;
  };
  const font = document.ref({
    Type: 'Font',
    Subtype: 'Type3',
    FontBBox: [0, -200, glyphWidth, 800],
    FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
    CharProcs: { blank: stream(`${glyphWidth} 0 d0`) },
    Encoding: { Differences: [1, ...characters.map(() => 'blank')] },
    FirstChar: 1,
    LastChar: characters.length,
    Widths: characters.map(() => glyphWidth),
    ToUnicode: stream(unicodeMap(characters)),
  });
  font.end();
  return font;
}

export function paintHiddenText(
  document: PDFDocument,
  line: string,
  { x, y, width, height }: Size & { x: number; y: number },
): void {
  const characters = leftToRight(line.trim()).slice(0, mostCharacters);
  if (characters.length === 0) return;
  const name = `Hidden${Object.keys(document.page.fonts).length}`;
  document.page.fonts[name] = blankFont(document, characters);
  const across = (width * 1000) / (glyphWidth * characters.length);
  const matrix = [across, 0, 0, -height * 0.75, x, y + height * 0.75].map((n) => n.toFixed(3));
  const codes = characters.map((_, index) => hex(index + 1, 2)).join('');
  document.addContent(`q BT 3 Tr /${name} 1 Tf ${matrix.join(' ')} Tm <${codes}> Tj ET Q`);
}
