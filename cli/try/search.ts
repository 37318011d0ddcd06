// Usage: try search SET.json
import { search } from '../../src/core/search/search';
import { SearchIndex } from '../../src/core/search/searchIndex';
import { readHomeSet, saveHomeSet, withTemporaryHome } from '../homeSet';

export async function run([path]: string[]): Promise<void> {
  const set = await readHomeSet(path);
  const results = await withTemporaryHome(async (store) => {
    await saveHomeSet(store, set);
    const index = new SearchIndex(store.home);
    return set.queries.map(({ q }) => search(index, q).hits.map(({ item }) => item.id));
  });
  console.log(JSON.stringify(results));
}
