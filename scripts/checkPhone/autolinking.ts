import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { libraries, missing, readJson, type Check } from './project';

type Linked = { dependencies: Record<string, { platforms: Record<string, object | null> }> };
type Package = {
  peerDependencies?: object;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
};

export const checkAutolinking: Check = async (root) => {
  const cli = join(root, 'node_modules/react-native/cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, 'config'], { cwd: root });
  const { dependencies } = JSON.parse(stdout) as Linked;
  const isNative = (folder: string): boolean =>
    readdirSync(join(root, folder)).some((name) => name.endsWith('.podspec'));

  // npm installs a library's peers by itself, but only what package.json names is linked.
  const needed = libraries(root)
    .filter(({ folder }) => isNative(folder))
    .flatMap(({ name, folder }) => {
      const library = readJson<Package>(root, folder, 'package.json');
      const peers = Object.keys(library.peerDependencies ?? {})
        .filter(
          (peer) => peer !== 'react-native' && !library.peerDependenciesMeta?.[peer]?.optional,
        )
        .filter((peer) => isNative(`node_modules/${peer}`));
      return [name, ...peers];
    });

  return ['ios', 'android'].flatMap((platform) =>
    missing(
      ['home-guide-native', ...needed],
      Object.keys(dependencies).filter((name) => dependencies[name]?.platforms[platform]),
      (name) => `${name} is not linked on ${platform}`,
    ),
  );
};
