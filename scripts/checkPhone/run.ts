// All that can be checked of the phone apps without Xcode or the Android SDK.
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { checkAndroidProject, checkPermissions } from './androidProject';
import { checkAutolinking } from './autolinking';
import { checkBundle } from './bundles';
import { checkCodegen } from './codegen';
import { checkOnBareEngine } from './engine';
import { checkIosProject } from './iosProject';
import { bundleMistakes, engineMistakes, mistakes, type Mistake } from './mistakes';
import { checkNativeMethods } from './nativeMethods';
import { filesIn, nativePackage, read, unless, type Check } from './project';
import { checkSyntax } from './syntax';
import { checkWorkflow, hasActionlint } from './workflow';

const checks: Record<keyof typeof mistakes, Check> = {
  syntax: checkSyntax,
  codegen: checkCodegen,
  nativeMethods: checkNativeMethods,
  autolinking: checkAutolinking,
  iosProject: checkIosProject,
  androidProject: checkAndroidProject,
  permissions: checkPermissions,
  workflow: checkWorkflow,
};

async function findings(check: () => ReturnType<Check>): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [String((error as Error).stack ?? error).slice(0, 2000)];
  }
}

function copyOfProject(): string {
  const copy = mkdtempSync(join(tmpdir(), 'check-phone-'));
  const folders = ['ios', 'android', 'modules', 'assets', '.github'];
  const paths = folders.flatMap((folder) => filesIn('.', folder, /./));
  for (const path of [...paths, 'package.json', 'app.json', 'src/ui/faces.ts']) {
    cpSync(path, join(copy, path));
  }
  mkdirSync(join(copy, 'node_modules'));
  for (const name of readdirSync('node_modules')) {
    const target =
      name === 'home-guide-native' ? join(copy, nativePackage) : resolve('node_modules', name);
    symlinkSync(target, join(copy, 'node_modules', name));
  }
  return copy;
}

function isFound(found: string[], finding: string): string[] {
  const isSeen = found.some((problem) => problem.includes(finding));
  return unless(isSeen, `The check missed a planted mistake: it should have said "${finding}"`);
}

async function missed(check: Check, copy: string, mistake: Mistake): Promise<string[]> {
  const [file, right, wrong, finding] = mistake;
  const original = read(copy, file);
  if (!original.includes(right)) return [`${file} no longer holds "${right}": see mistakes.ts`];
  writeFileSync(join(copy, file), original.replace(right, wrong));
  const found = await findings(() => check(copy));
  writeFileSync(join(copy, file), original);
  return isFound(found, finding);
}

function report(name: string, problems: string[], planted = 0): void {
  const proof = planted > 0 && problems.length === 0 ? ` (planted mistakes found: ${planted})` : '';
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}${proof}`);
  for (const problem of problems) console.log(`     ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

async function checkProjects(names: (keyof typeof checks)[]): Promise<void> {
  const copy = copyOfProject();
  for (const name of names) {
    if (name === 'workflow' && !hasActionlint && process.env.CI !== 'true') {
      console.log('skip workflow: actionlint is not on the PATH');
      continue;
    }
    const problems = await findings(() => checks[name](resolve('.')));
    const planted = problems.length === 0 ? mistakes[name] : [];
    for (const mistake of planted) problems.push(...(await missed(checks[name], copy, mistake)));
    report(name, problems, planted.length);
  }
  rmSync(copy, { recursive: true });
}

async function missedInEntries(
  check: (entry: string) => Promise<string[]>,
  planted: [code: string, finding: string][],
): Promise<string[]> {
  const entry = '.cache/check-phone/mistake.js';
  const problems: string[] = [];
  mkdirSync('.cache/check-phone', { recursive: true });
  for (const [code, finding] of planted) {
    writeFileSync(entry, code);
    problems.push(...isFound(await findings(() => check(entry)), finding));
  }
  return problems;
}

async function checkBundles(): Promise<void> {
  const problems = await missedInEntries((entry) => checkBundle(entry, 'ios'), bundleMistakes);
  for (const platform of ['ios', 'android'] as const) {
    const found = await findings(() => checkBundle('index.js', platform));
    problems.push(...found.map((problem) => `${platform}: ${problem}`));
  }
  report('bundles', problems, bundleMistakes.length);
}

async function checkEngine(): Promise<void> {
  const problems = [
    ...(await missedInEntries(checkOnBareEngine, engineMistakes)),
    ...(await findings(() => checkOnBareEngine('scripts/checkPhone/heavyJobs.ts'))),
  ];
  report('engine', problems, engineMistakes.length);
}

/** With names, runs only those checks. */
async function run(only: string[]): Promise<void> {
  const known = [...Object.keys(checks), 'bundles', 'engine'];
  const unknown = only.filter((name) => !known.includes(name));
  if (unknown.length > 0) return report('arguments', [`The checks are ${known.join(', ')}.`]);
  const isWanted = (name: string): boolean => only.length === 0 || only.includes(name);
  await checkProjects((Object.keys(checks) as (keyof typeof checks)[]).filter(isWanted));
  if (isWanted('bundles')) await checkBundles();
  if (isWanted('engine')) await checkEngine();
}

void run(process.argv.slice(2));
