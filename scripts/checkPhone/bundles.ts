import { execFile } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { loadConfig, mergeConfig, runBuild } from 'metro';

export type Platform = 'ios' | 'android';

type Dependency = { absolutePath?: string; data: { data: { asyncType: string | null } } };
type Modules = ReadonlyMap<string, { dependencies: ReadonlyMap<string, Dependency> }>;

const browserOnly = [
  /\.(web|worker)\.\w+$/,
  /^src\/platform\/(browser|node|test)\//,
  /^node_modules\/(react-dom|react-native-web|pdfjs-dist|@sqlite\.org|[^/]*hei[cf][^/]*)\//,
];

const tooHeavyForStartUp = [
  /^node_modules\/(pdfkit|fontkit|hucre|jschardet|iconv-lite|papaparse|@zip\.js)\//,
  /^src\/core\/(pdf|scan)\//,
  /vocabulary\.generated/,
];

const hermescFolders: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Builds a release bundle with the app's own Metro configuration. */
export async function bundle(
  entry: string,
  platform: Platform,
  standIns: Record<string, string> = {},
): Promise<{ code: string; modules: Modules }> {
  let modules: Modules = new Map();
  const own = await loadConfig();
  const config = mergeConfig(own, {
    resolver: {
      resolveRequest(context, name, platform) {
        const standIn = standIns[name];
        if (standIn) return { type: 'sourceFile', filePath: resolve(standIn) };
        return (own.resolver.resolveRequest ?? context.resolveRequest)(context, name, platform);
      },
    },
    maxWorkers: Math.min(4, availableParallelism()),
    reporter: { update() {} },
    serializer: { experimentalSerializerHook: (graph) => void (modules = graph.dependencies) },
  });
  const { code } = await runBuild(config, { entry, platform, dev: false, minify: false });
  return { code, modules };
}

/** Each module that no `import()` stands in front of, with the one that first imports it. */
function loadedAtStart(modules: Modules, entry: string): Map<string, string> {
  const importers = new Map([[entry, entry]]);
  for (const path of importers.keys()) {
    for (const { absolutePath, data } of modules.get(path)?.dependencies.values() ?? []) {
      const isNew = absolutePath !== undefined && !importers.has(absolutePath);
      if (isNew && data.data.asyncType === null) importers.set(absolutePath, path);
    }
  }
  return importers;
}

async function compile(code: string, name: string): Promise<void> {
  const source = `.cache/check-phone/${name}.js`;
  mkdirSync('.cache/check-phone', { recursive: true });
  writeFileSync(source, code);
  const folder = hermescFolders[process.platform] ?? 'linux64-bin';
  const hermesc = join('node_modules/hermes-compiler/hermesc', folder, 'hermesc');
  // Optimising takes six times as long, and comes after the code has been accepted.
  await promisify(execFile)(hermesc, [
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    `${source}.hbc`,
    source,
  ]);
}

export async function checkBundle(entry: string, platform: Platform): Promise<string[]> {
  const { code, modules } = await bundle(entry, platform);
  await compile(code, platform);
  const shown = (path: string): string => relative('.', path);
  const isIn = (patterns: RegExp[], path: string): boolean =>
    patterns.some((pattern) => pattern.test(shown(path)));
  return [
    ...[...modules.keys()]
      .filter((path) => isIn(browserOnly, path))
      .map((path) => `${shown(path)} is not for phones`),
    ...[...loadedAtStart(modules, resolve(entry))]
      .filter(([path, by]) => isIn(tooHeavyForStartUp, path) && !isIn(tooHeavyForStartUp, by))
      .map(([path, by]) => `${shown(by)} brings ${shown(path)} into start-up`),
  ];
}
