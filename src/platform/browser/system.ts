import type { Connection, ErasableStorage, Links, Locale } from '../../core/capabilities/system';
import { keepFirst } from './keyValues';

export function installId(): Promise<string> {
  return keepFirst('installId', crypto.randomUUID());
}

export const connection: Connection = { isOnline: async () => navigator.onLine };

export const erasableStorage: ErasableStorage = {
  askToKeep: () => navigator.storage.persist(),
  isKept: () => navigator.storage.persisted(),
};

export const links: Links = {
  toApp(path) {
    const address = new URL(`#/${path}`, location.href);
    const store = address.searchParams.get('store');
    address.search = store ? new URLSearchParams({ store }).toString() : '';
    return address.href;
  },
  async call(phoneNumber) {
    const link = document.createElement('a');
    link.href = `tel:${phoneNumber.replace(/[^\d+*,;]/g, '')}`;
    link.click();
    return true;
  },
  openSettings: null,
};

// Some systems give a tag such as "en-US@posix", which `Intl` refuses.
const language = new Intl.Locale(navigator.language.replace(/@.*/, ''));

export const locale: Locale = { languageTag: language.toString(), country: language.region ?? '' };
