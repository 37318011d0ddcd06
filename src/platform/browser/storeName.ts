const chosen: string | undefined =
  import.meta.env.VITE_STORE || new URLSearchParams(location.search).get('store') || undefined;

/**
 * Names everything that the app keeps in this browser. A build (`VITE_STORE=demo`) or an address
 * (`?store=demo`) can choose a separate store, which shares nothing with the real one.
 */
export const storeName = chosen ? `home-guide-${encodeURIComponent(chosen)}` : 'home-guide';
