// Usage: try scan FILE [OUT.svg]
import { writeFile } from 'node:fs/promises';
import { floorArea } from '../../src/core/scan/elements';
import { scanOf } from '../../src/core/scan/readScan';
import { stillDrawing, type StillDrawing } from '../../src/core/scan/stillDrawing';
import { readPickedScan } from '../../src/core/scan/storedScans';
import { fileFromDisk } from '../../src/platform/node/files';
import { scanProblems, scanThings } from '../../src/strings/scan';

export async function run([path, svgPath]: string[]): Promise<void> {
  if (!path) throw new Error('Usage: try scan FILE [OUT.svg]');
  const read = await readPickedScan(await fileFromDisk(path));
  if (!read.ok) throw new Error(scanProblems[read.reason]);
  const { walls, doors, windows, openings, objects } = read.value;
  const scan = scanOf(read.value);
  if (svgPath) await writeFile(svgPath, svgOf(stillDrawing(scan, [], (kind) => scanThings[kind])));
  console.log(
    JSON.stringify({
      walls: walls.length,
      doors: doors.length,
      windows: windows.length,
      openings: openings.length,
      objects: objects.length,
      floorArea: Number(floorArea(scan).toFixed(2)),
    }),
  );
}

function svgOf({ width, height, shapes, lineWidth, labels, fontSize }: StillDrawing): string {
  const names = labels
    .map(
      ({ x, y, text }) =>
        `<text x="${Math.round(x)}" y="${Math.round(y + fontSize / 3)}">${text}</text>`,
    )
    .join('');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width / 2}" height="${height / 2}" stroke-linejoin="round" stroke-linecap="round">`,
    `<rect width="${width}" height="${height}" fill="#FAF4E8"/>`,
    `<g stroke-width="${lineWidth}">`,
    ...shapes.map(
      ({ path, fill, stroke }) => `<path d="${path}" fill="${fill}" stroke="${stroke}"/>`,
    ),
    `</g><g font-family="Atkinson Hyperlegible Next, sans-serif" font-size="${fontSize}" font-weight="bold" text-anchor="middle">`,
    `<g stroke="#FFFDF8" stroke-width="${fontSize / 4}">${names}</g><g fill="#2A2118">${names}</g>`,
    '</g></svg>\n',
  ].join('\n');
}
