/** In points. */
export const paperSizes = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
} as const;

export type Paper = keyof typeof paperSizes;

// No system tells its paper size, so it comes from the region.
const letterCountries = 'US CA MX PR PH CL CO VE CR GT PA SV NI BZ DO'.split(' ');

export function paperOf(country: string): Paper {
  return letterCountries.includes(country.toUpperCase()) ? 'letter' : 'a4';
}
