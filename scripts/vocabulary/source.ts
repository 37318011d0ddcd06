// Reads the vocabulary files. docs/search.md describes their format.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { categories, type Category } from '../../src/core/home/types';

export const searchFolder = join(__dirname, '../../src/core/search');
const vocabularyFolder = join(searchFolder, 'vocabulary');

export type Group = {
  key: string;
  names: string[];
  category: Category;
  parents: string[];
  secondBest: string[];
  /** File and line, for messages. */
  origin: string;
};

export type Problem = {
  phrasings: string[];
  helpers: string[];
  /** Applies only when a phrasing is the whole question. */
  alone: boolean;
  origin: string;
};

export type Source = {
  groups: Group[];
  problems: Problem[];
  /** Words that mean the same in a problem. */
  alike: string[][];
};

const listOf = (text = ''): string[] =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean);

function groupsOn(line: string, category: Category, origin: string): Group[] {
  const parts = /^([^:<~]+)(?::([^:<~]+))?(?:<([^:<~]+))?(?:~([^:<~]+))?$/.exec(line);
  const names = listOf(parts?.[1]);
  const [key] = names;
  if (!parts || !key)
    throw new Error(`${origin}: expected "names : kinds < parents ~ second best".`);
  const kinds = listOf(parts[2]).map((kind): Group => {
    const [kindKey = '', ...others] = kind.split(' = ');
    return {
      key: kindKey,
      names: [kindKey, ...others],
      category,
      parents: [key],
      secondBest: [],
      origin,
    };
  });
  const [parents, secondBest] = [listOf(parts[3]), listOf(parts[4])];
  return [{ key, names, category, parents, secondBest, origin }, ...kinds];
}

export function parseSource(file: string, text: string): Source {
  const source: Source = { groups: [], problems: [], alike: [] };
  let category: Category = 'other';
  for (const [index, line] of text.split(/\r?\n/).entries()) {
    const origin = `${file}:${index + 1}`;
    if (!line.trim() || line.startsWith('#')) continue;
    if (line.startsWith('[')) {
      const named = categories.find((name) => line.trim() === `[${name}]`);
      if (!named) throw new Error(`${origin}: ${line} is not a category.`);
      category = named;
    } else if (line.startsWith('=')) {
      source.alike.push(listOf(line.slice(1)));
    } else if (/^[?!]/.test(line)) {
      const [phrasings, helpers] = line.slice(1).split('>').map(listOf);
      if (!phrasings?.length || !helpers?.length) {
        throw new Error(`${origin}: expected "? phrasings > things that help".`);
      }
      source.problems.push({ phrasings, helpers, alone: line.startsWith('!'), origin });
    } else source.groups.push(...groupsOn(line, category, origin));
  }
  return source;
}

export function readSource(): Source {
  const sources = readdirSync(vocabularyFolder)
    .filter((file) => file.endsWith('.txt'))
    .sort()
    .map((file) => parseSource(file, readFileSync(join(vocabularyFolder, file), 'utf8')));
  return {
    groups: sources.flatMap(({ groups }) => groups),
    problems: sources.flatMap(({ problems }) => problems),
    alike: sources.flatMap(({ alike }) => alike),
  };
}

/** The keys of everything that a group is a kind of. */
export function ancestorKeys(group: Group, byKey: ReadonlyMap<string, Group>): Set<string> {
  // A set's loop also visits what is added on the way.
  const keys = new Set(group.parents);
  for (const key of keys) for (const parent of byKey.get(key)?.parents ?? []) keys.add(parent);
  return keys;
}

/** Everything that makes the vocabulary inconsistent, in words. */
export function faultsIn({ groups, problems }: Source): string[] {
  const faults: string[] = [];
  const byKey = new Map<string, Group>();
  for (const group of groups) {
    const twin = byKey.get(group.key);
    if (twin) faults.push(`${group.origin}: "${group.key}" is already a key at ${twin.origin}.`);
    else byKey.set(group.key, group);
  }
  const checkKeys = (keys: string[], origin: string): void => {
    for (const key of keys) if (!byKey.has(key)) faults.push(`${origin}: "${key}" is not a key.`);
  };
  for (const group of groups) {
    checkKeys([...group.parents, ...group.secondBest], group.origin);
    if (ancestorKeys(group, byKey).has(group.key)) {
      faults.push(`${group.origin}: "${group.key}" is a kind of itself.`);
    }
    for (const name of group.names.filter((name) => !/^[a-z0-9][a-z0-9 '/-]*$/.test(name))) {
      faults.push(`${group.origin}: write "${name}" in plain small letters.`);
    }
  }
  for (const { helpers, origin } of problems) checkKeys(helpers, origin);
  return faults;
}
