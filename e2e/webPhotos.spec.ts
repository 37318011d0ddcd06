import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import type { Page } from '@playwright/test';
import fc from 'fast-check';
import { test } from './support/deviceTest';
import { samplePath } from './support/files';
import { expect } from './support/test';

type Colour = number[];

const red = [200, 60, 40];
const green = [40, 160, 60];
const blue = [40, 60, 200];
const yellow = [230, 210, 60];
const white = [255, 255, 255];

const fixture = (name: string) => readFileSync(join(__dirname, 'fixtures/photos', name));

/** A picture in four colours, in reading order, as the fixtures are. */
function quarters(colours: Colour[], width = 128, height = 96) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  colours.forEach((colour, index) => {
    context.fillStyle = `rgb(${colour.join()})`;
    context.fillRect(((index % 2) * width) / 2, ((index >> 1) * height) / 2, width / 2, height / 2);
  });
  return canvas;
}

function withOrientation(jpeg: Buffer, orientation: number) {
  const exif = `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const segment = Buffer.from(exif.replaceAll(' ', ''), 'hex');
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

async function encode(page: Page, file: Buffer) {
  const encoded = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const photo = await window.device.photos.fromBytes(bytes);
    const jpegs = (await photo.measure()) && (await photo.encode([2048, 240]));
    return jpegs && jpegs[0]!.bytes;
  }, file.toString('base64'));
  return encoded && Buffer.from(encoded);
}

/** The segments before a JPEG's pixels. */
function markersOf(jpeg: Buffer) {
  const markers = [];
  for (let at = 2; jpeg[at + 1] !== 0xda; at += 2 + jpeg.readUInt16BE(at + 2)) {
    markers.push(jpeg[at + 1]!.toString(16));
  }
  return markers;
}

/** Stores a picture, checks that the result is a plain JPEG, and gives its size and colours. */
async function stored(page: Page, file: Buffer) {
  const jpeg = (await encode(page, file))!;
  expect(markersOf(jpeg), 'baseline').toContain('c0');
  expect(markersOf(jpeg), 'EXIF or XMP').not.toContain('e1');
  const image = await loadImage(jpeg);
  const { width, height } = image;
  const context = createCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const meanOf = (x: number, y: number, across: number, down: number) => {
    const { data } = context.getImageData(x, y, across, down);
    const sums = [0, 0, 0, 0];
    for (let at = 0; at < data.length; at++) sums[at % 4]! += data[at]!;
    return sums.slice(0, 3).map((sum) => sum / (data.length / 4));
  };
  // The middle of each quarter, since a JPEG blurs colours where they meet.
  const [across, down] = [Math.ceil(width / 8), Math.ceil(height / 8)];
  const corners = [0, 1, 2, 3].map((i) =>
    meanOf((i % 2 ? 5 : 1) * across, (i >> 1 ? 5 : 1) * down, 2 * across, 2 * down),
  );
  return { size: `${width}x${height}`, corners, mean: meanOf(0, 0, width, height) };
}

function expectClose(actual: Colour | Colour[], expected: Colour | Colour[], name: string) {
  const gaps = actual.flat().map((value, i) => Math.abs(value - expected.flat()[i]!));
  const seen = actual.flat().map(Math.round);
  expect.soft(Math.max(...gaps), `${name} is ${seen}`).toBeLessThanOrEqual(3);
}

test.beforeEach(({ page }) => page.goto('/'));

test('every EXIF orientation comes out upright, with no EXIF left', async ({ page }) => {
  const upright = [red, green, blue, yellow];
  const storedOrders = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];
  for (const [index, order] of storedOrders.entries()) {
    const colours = [...order].map((corner) => upright[Number(corner)]!);
    const canvas = index < 4 ? quarters(colours, 128, 96) : quarters(colours, 96, 128);
    const result = await stored(page, withOrientation(canvas.encodeSync('jpeg', 95), index + 1));
    expect(result.size).toBe('128x96');
    expectClose(result.corners, upright, `orientation ${index + 1}`);
  }
});

test('other formats keep their colours, on white', async ({ page }) => {
  const seeThrough = quarters([red, green, blue], 4096, 2048).encodeSync('png');
  const large = await stored(page, seeThrough);
  expect(large.size).toBe('2048x1024');
  expectClose(large.corners, [red, green, blue, white], 'PNG');

  const webp = await stored(page, quarters([red, green, blue]).encodeSync('webp', 100));
  expectClose(webp.corners, [red, green, blue, white], 'WebP');
  for (const name of ['cmyk.jpg', 'progressive.jpg']) {
    expectClose((await stored(page, fixture(name))).corners, [red, green, blue, yellow], name);
  }
  expect((await stored(page, quarters([red], 9000, 2).encodeSync('png'))).size).toBe('2048x1');
});

test('HEIC is upright and sRGB, from a decoder loaded only then', async ({ page, context }) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  await stored(page, fixture('progressive.jpg'));
  expect(requests.join()).not.toMatch(/hei[cf]/);

  for (const name of ['rotated.heic', 'p3-profile.heic', 'p3-primaries.heic']) {
    const result = await stored(page, fixture(name));
    expect(result.size).toBe('128x96');
    expectClose(result.corners, [red, green, blue, yellow], name);
  }
  expect(requests.join()).toMatch(/libheif.*wasm/);
});

test('a damaged picture gives a JPEG or a refusal, and the next one works', async ({ page }) => {
  const originals = ['p3-profile.heic', 'cmyk.jpg'].map(fixture);
  const damage = fc.record({
    original: fc.constantFrom(...originals, quarters([red]).encodeSync('png')),
    changes: fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
    cut: fc.nat(200),
  });
  const results = new Set<string>();
  for (const { original, changes, cut } of fc.sample(damage, { seed: 7, numRuns: 40 })) {
    const file = Buffer.from(original.subarray(0, original.length - (cut % 2) * cut));
    for (const [at, value] of changes) file[at % file.length] = value;
    results.add((await encode(page, file))?.toString('hex', 0, 2) ?? 'refused');
  }
  expect(results).toEqual(new Set(['ffd8', 'refused']));
  expect((await stored(page, fixture('rotated.heic'))).size).toBe('128x96');
});

test('dropped and pasted pictures are reported until the listener stops', async ({ page }) => {
  const heard = await page.evaluate(() => {
    const heard: number[] = [];
    const stop = window.device.photos.onDropped!((photos) => heard.push(photos.length));
    const carrying = (count: number) => {
      const data = new DataTransfer();
      data.setData('text/plain', 'words');
      for (let i = 0; i < count; i++) data.items.add(new File(['x'], 'a.png'));
      return data;
    };
    dispatchEvent(new DragEvent('drop', { dataTransfer: carrying(2) }));
    dispatchEvent(new ClipboardEvent('paste', { clipboardData: carrying(1) }));
    dispatchEvent(new ClipboardEvent('paste', { clipboardData: carrying(0) }));
    stop();
    dispatchEvent(new DragEvent('drop', { dataTransfer: carrying(3) }));
    return heard;
  });
  expect(heard).toEqual([2, 1]);
});

test('published sample photos give their known results', async ({ page }) => {
  const sample = (name: string) => stored(page, readFileSync(samplePath(`photos/${name}`)));
  const known: [string, string, Colour][] = [
    ['orientation-1.jpg', '1800x1200', [98, 115, 134]],
    ['gps-phone.jpg', '2048x878', [67, 115, 174]],
    // Little CMS's conversion of this file from its Display P3 profile.
    ['iphone.heic', '1586x2048', [123, 119, 117]],
    ['transparent.png', '2048x1536', [253, 253, 253]],
    ['panorama.jpg', '2048x1024', [112, 131, 152]],
    ['made-cmyk.jpg', '900x600', [98, 115, 133]],
    ['made-progressive.jpg', '900x600', [98, 115, 134]],
    ['made-lossy.webp', '900x600', [98, 115, 133]],
    ['made-alpha.webp', '512x384', [253, 253, 253]],
    ['made-strip.jpg', '2048x256', [105, 124, 133]],
  ];
  for (const [name, size, mean] of known) {
    const result = await sample(name);
    expect.soft(result.size, name).toBe(size);
    expectClose(result.mean, mean, name);
  }
  const upright = await sample('orientation-1.jpg');
  for (let orientation = 2; orientation <= 8; orientation++) {
    const result = await sample(`orientation-${orientation}.jpg`);
    expect.soft(result.size).toBe(upright.size);
    expectClose(result.corners, upright.corners, `orientation-${orientation}.jpg`);
  }
});
