import { mkdtempSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { filesIn, libraries, read, readJson, type Check } from './project';

export type CodegenConfig = {
  name: string;
  jsSrcsDir: string;
  android?: { javaPackageName?: string };
  ios?: { modulesProvider?: Record<string, string> };
};

type Generators = {
  generate(input: object, options: { generators: string[] }): boolean;
};
type Combiner = { combineSchemasInFileList(paths: string[], platform: string): object };

// These two are what React Native's own build scripts call. They have no type declarations.
const load = createRequire(join(process.cwd(), 'package.json'));
const { generate } = load('@react-native/codegen/lib/generators/RNCodegen.js') as Generators;
const { combineSchemasInFileList } = load(
  '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js',
) as Combiner;

export function codegenConfig(root: string, folder: string): CodegenConfig | undefined {
  return readJson<{ codegenConfig?: CodegenConfig }>(root, folder, 'package.json').codegenConfig;
}

/** The text of each Objective-C header and Java class that codegen makes from a package's specs. */
export function generatedCode(root: string, folder: string, config: CodegenConfig): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'codegen-'));
  try {
    for (const [platform, suffix] of Object.entries({ ios: 'IOS', android: 'Android' })) {
      const input = {
        libraryName: config.name,
        schema: combineSchemasInFileList([join(root, folder, config.jsSrcsDir)], platform),
        outputDirectory,
        packageName: config.android?.javaPackageName,
        assumeNonnull: platform === 'ios',
      };
      generate(input, { generators: [`modules${suffix}`, `components${suffix}`] });
    }
    return filesIn(outputDirectory, '.', /\.(h|java)$/).map((path) => read(outputDirectory, path));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

export const checkCodegen: Check = (root) =>
  libraries(root).flatMap(({ name, folder }) => {
    const config = codegenConfig(root, folder);
    try {
      if (config) generatedCode(root, folder, config);
      return [];
    } catch (error) {
      return [`Codegen fails on ${name}: ${String(error)}`];
    }
  });
