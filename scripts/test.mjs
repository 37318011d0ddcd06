// Runs every check, a few at a time, and ends with one line of totals.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';

const reports = '.cache/reports';
const cores = availableParallelism();
const workers = Math.min(4, Math.max(1, Math.floor(cores / 2)));

/** The slowest come first. One without `count` counts as a single test. */
const checks = [
  {
    name: 'browser',
    command: `test:browser -- --workers=${workers + 1} --reporter=dot,json`,
    count: ({ stats }) => [stats.expected + stats.flaky, stats.unexpected, stats.skipped],
  },
  {
    name: 'unit',
    command: `test:unit -- --maxWorkers=${workers} --json --outputFile=${reports}/unit.json`,
    count: (report) => [report.numPassedTests, report.numFailedTests, report.numPendingTests],
  },
  { name: 'phone', command: 'check:phone' },
  { name: 'lint', command: 'lint' },
  { name: 'types', command: 'types' },
];

async function run({ name, command, count }) {
  const started = Date.now();
  const report = `${reports}/${name}.json`;
  const child = spawn(`npm run -s ${command}`, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  const [status] = await once(child, 'close');

  const [passed, failed, skipped] = existsSync(report)
    ? count(JSON.parse(readFileSync(report, 'utf8')))
    : [Number(status === 0), 0, 0];
  const seconds = Math.round((Date.now() - started) / 1000);
  console.log(`\n== ${name}: ${status === 0 ? 'ok' : 'FAILED'} in ${seconds} s`);
  process.stdout.write(Buffer.concat(output));
  // A check can fail without any of its tests failing, as when a test file does not load.
  return { passed, failed: status === 0 ? failed : Math.max(1, failed), skipped };
}

rmSync(reports, { recursive: true, force: true });
mkdirSync(reports, { recursive: true });
console.log(`Running: ${checks.map(({ name }) => name).join(', ')}. Each reports when it ends.`);

const results = [];
const waiting = [...checks];
async function workThroughChecks() {
  while (waiting.length > 0) results.push(await run(waiting.shift()));
}
await Promise.all(Array.from({ length: cores > 2 ? 3 : 2 }, workThroughChecks));

const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
console.log(total('skipped') > 0 ? `\n${total('skipped')} skipped` : '');
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
