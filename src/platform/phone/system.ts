import NativeSystem from 'home-guide-native/src/NativeSystem';
import { Linking } from 'react-native';
import { getCountry, getLocales } from 'react-native-localize';
import type { Clipboard } from '../../core/capabilities/secrets';
import type { Connection, Links, Locale } from '../../core/capabilities/system';

const copySeconds = 120;

let id: Promise<string> | undefined;

/** Shared, since two first calls at once would each make an id. */
export function installId(): Promise<string> {
  return (id ??= NativeSystem.installId().catch((error) => {
    id = undefined;
    throw error;
  }));
}

export const clipboard: Clipboard = {
  copyPrivately: (text) =>
    NativeSystem.copyPrivately(text, copySeconds).then(
      () => true,
      () => false,
    ),
};

export const connection: Connection = { isOnline: () => NativeSystem.isOnline() };

export const links: Links = {
  toApp: (path) => `homeguide://${path}`,
  call: (phoneNumber) =>
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+*,;]/g, '')}`).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};

export function currentLocale(): Locale {
  return { languageTag: getLocales()[0]?.languageTag ?? 'en-US', country: getCountry() };
}
