import { createInstance, type i18n } from 'i18next';
import { en } from './en';

/**
 * The app's words, with numbers and dates in the given locale. In a string, `{{when, day}}` and
 * `{{when, moment}}` format a Date, and `{{count, number}}` a number.
 */
export function createStrings(languageTag: string): i18n {
  const strings = createInstance();
  void strings.init({
    lng: languageTag,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React and the PDF treat every value as text already.
    interpolation: { escapeValue: false },
  });
  const dateStyles = {
    day: { dateStyle: 'long' },
    moment: { dateStyle: 'long', timeStyle: 'short' },
  } as const;
  for (const [name, style] of Object.entries(dateStyles)) {
    strings.services.formatter?.addCached(name, () => {
      const format = new Intl.DateTimeFormat(languageTag, style);
      return (date: Date) => format.format(date);
    });
  }
  return strings;
}
