import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';

/** Finds the mistakes in the project at `root`. Throwing counts as finding one. */
export type Check = (root: string) => string[] | Promise<string[]>;

export const nativePackage = 'modules/home-guide-native';

const builtFolders = /(^|\/)(build|Pods|\.gradle|\.cxx)\//;

export const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export const readJson = <Shape>(...path: string[]): Shape => JSON.parse(read(...path)) as Shape;

export const exists = (...path: string[]): boolean => existsSync(join(...path));

/** The source files below a folder whose paths match, as paths from `root`. */
export function filesIn(root: string, folder: string, pattern: RegExp): string[] {
  return readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .map((path) => `${folder}/${path}`)
    .filter((path) => pattern.test(path) && !builtFolders.test(path))
    .filter((path) => statSync(join(root, path)).isFile());
}

export function readXml(root: string, path: string): Document {
  const parser = new DOMParser({ onError: onErrorStopParsing });
  try {
    return parser.parseFromString(read(root, path), 'text/xml');
  } catch (error) {
    throw new Error(`${path} is not well-formed XML: ${String(error)}`);
  }
}

export const elements = (xml: Document, tag: string): Element[] => [
  ...xml.getElementsByTagName(tag),
];

/** The first group of each match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, group = '']) => group);
}

/** A message for each wanted thing that is not there. */
export function missing(
  wanted: Iterable<string>,
  found: Iterable<string>,
  message: (name: string) => string,
): string[] {
  const present = new Set(found);
  return [...new Set(wanted)].filter((name) => !present.has(name)).map(message);
}

export const unless = (isRight: boolean, message: string): string[] => (isRight ? [] : [message]);

export type Library = { name: string; folder: string };

/** The packages that the app depends on directly, which are the only ones that get linked. */
export function libraries(root: string): Library[] {
  const { devDependencies } = readJson<{ devDependencies: object }>(root, 'package.json');
  return Object.keys(devDependencies)
    .filter((name) => name !== 'react-native')
    .map((name) => ({ name, folder: `node_modules/${name}` }));
}
