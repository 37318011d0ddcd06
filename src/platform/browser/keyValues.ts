import { createStore, get, update, type UseStore } from 'idb-keyval';
import { storeName } from './storeName';

/** IndexedDB, for what a file cannot hold: keys that never leave the browser, and folder grants. */
export const keyValues: UseStore = createStore(storeName, 'values');

/** Stores a value unless the key already has one, and returns whichever is then stored. */
export async function keepFirst<Value>(key: string, value: Value): Promise<Value> {
  await update<Value>(key, (stored) => stored ?? value, keyValues);
  return (await get<Value>(key, keyValues)) as Value;
}
