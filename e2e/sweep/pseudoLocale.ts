const rightToLeftWord = ' שלום';

/** Brackets go round each string, so that text outside them stands out as untranslated. */
function pseudo(text: string): string {
  const padding = rightToLeftWord.repeat(Math.ceil((text.length * 0.4) / rightToLeftWord.length));
  return `\u200f⟦${text}${padding}⟧`;
}

/** Makes every string in the resources two fifths longer and right-to-left, in place. */
export function makePseudoLocale(resources) {
  for (const [key, value] of Object.entries(resources)) {
    if (typeof value !== 'string') makePseudoLocale(value);
    else if (key === 'direction') resources[key] = 'rtl';
    else if (key !== 'language') resources[key] = pseudo(value);
  }
}

/** Matches a control's name up to its first comma, in English or in the pseudo-locale. */
export function named(name: string): RegExp {
  const added = `(?:[\u200f⟦⟧]|${rightToLeftWord})*`;
  const characters = [...name].map((character) => character.replace(/[.*+?()[\]/]/, '\\$&'));
  return new RegExp(`^${added}${characters.join(added)}${added}(?:,|$)`);
}

/** The words of a text that no translated string accounts for. */
export function untranslatedWords(text: string): string[] {
  let rest = text;
  for (let last = ''; last !== rest; rest = rest.replace(/⟦[^⟦⟧]*⟧/g, ' ')) last = rest;
  return rest.match(/\p{L}{2,}/gu) ?? [];
}
