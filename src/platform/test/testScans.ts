import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { carried, type Motion } from '../../core/scan/motion';
import { readScanFile, type ScanFile } from '../../core/scan/readScan';
import type { RoomPlan } from '../../core/scan/syntheticScan';
import { must } from './testDevice';

const folder = join(__dirname, '../../../../shared/samples/scans');

/** Like `describe`, for tests on other people's real scans, which are not in the project. */
export function describeRealScans(name: string, tests: () => void) {
  if (existsSync(folder)) return describe(name, tests);
  process.stderr.write(`Skipped "${name}": the sample scans are not here.\n`);
  return describe.skip(name, tests);
}

export function realScan(name: string): ScanFile {
  return must(readScanFile(readFileSync(join(folder, `${name}.json`), 'utf8')));
}

export function boxPlan(width: number, depth: number, more: Partial<RoomPlan> = {}): RoomPlan {
  return {
    corners: [
      [0, 0],
      [width, 0],
      [width, depth],
      [0, depth],
    ],
    ...more,
  };
}

/** Evenly spread, where `fc.double` would crowd round zero. */
export const anyBetween = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 9973 })).map((step) => min + ((max - min) * step) / 9973);

export const anyMotion = fc.record({
  turn: anyBetween(-Math.PI, Math.PI),
  x: anyBetween(-20, 20),
  y: anyBetween(-2, 2),
  z: anyBetween(-20, 20),
});

/** The same room scanned again from another start, each part off by up to `noise` metres. */
export function rescanned(file: ScanFile, motion: Motion, noise = 0, seed = 1): ScanFile {
  const errors = fc.sample(anyBetween(-noise, noise), { seed, numRuns: 400 });
  let used = 0;
  const error = () => errors[used++ % errors.length]!;
  const again = (element: ScanFile['walls'][number]): ScanFile['walls'][number] => {
    const turn = { turn: motion.turn + error() / 3, x: 0, y: 0, z: 0 };
    const shift = { ...motion, x: motion.x + error(), z: motion.z + error() };
    const transform = [0, 4, 8, 12].flatMap((at) => {
      const [x, y, z, w] = element.transform.slice(at) as [number, number, number, number];
      return [...Object.values(carried(at === 12 ? shift : turn, { x, y, z })), w];
    });
    const [width, height, depth] = element.dimensions;
    return { ...element, transform, dimensions: [Math.abs(width + 2 * error()), height, depth] };
  };
  const lists = Object.entries(file).map(([name, list]) => [name, list.map(again).reverse()]);
  return Object.fromEntries(lists);
}
