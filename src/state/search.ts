// Brings in the vocabulary, so only screens that are loaded on demand may import it.
import { useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';
import type { HomeStore } from '../core/home/store';
import type { Home } from '../core/home/types';
import { quickFind, type QuickFind, type QuickSubject } from '../core/search/quickFinds';
import { search, type Results, type SearchOptions } from '../core/search/search';
import { SearchIndex } from '../core/search/searchIndex';
import { homeAtom, useStore } from './home';

const indexes = new WeakMap<HomeStore, SearchIndex>();

/** Built when first needed, and kept in step with every commit from then on. */
function indexOf(store: HomeStore): SearchIndex {
  const known = indexes.get(store);
  if (known) return known;
  const index = new SearchIndex(store.home);
  store.subscribe((change) => index.apply(change));
  indexes.set(store, index);
  return index;
}

/** Null until something is typed. Keep `accepts` stable. */
export function useSearch(
  question: string,
  { limit, accepts }: SearchOptions,
): (Results & { home: Home }) | null {
  const store = useStore();
  const home = useAtomValue(homeAtom);

  // The field is drawn first, and the index is built while the person starts to type.
  useEffect(() => {
    const timer = setTimeout(() => indexOf(store), 50);
    return () => clearTimeout(timer);
  }, [store]);

  return useMemo(
    () =>
      question.trim() ? { ...search(indexOf(store), question, { limit, accepts }), home } : null,
    [store, home, question, limit, accepts],
  );
}

export function useQuickFind(subject: QuickSubject): QuickFind {
  const store = useStore();
  const home = useAtomValue(homeAtom);
  return useMemo(() => quickFind(home, indexOf(store), subject), [home, store, subject]);
}
