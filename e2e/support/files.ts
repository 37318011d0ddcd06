import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { test, type Locator, type Page } from '@playwright/test';
import { projectFolder } from './build';

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** Presses a button that opens the file or photo picker, and picks paths or made-up files. */
export async function pickFiles(button: Locator, files: string | string[] | TestFile | TestFile[]) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

export function textFile(name: string, text: string): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

export function photoFile(colour = 'teal', width = 640, height = 480): TestFile {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = colour;
  context.fillRect(0, 0, width, height);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: canvas.encodeSync('jpeg') };
}

/** Does something that downloads a file, and returns the file, which `pickFiles` accepts. */
export async function catchDownload(page: Page, act: () => Promise<unknown>): Promise<TestFile> {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 60_000 }), act()]);
  return {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
}

/** The path of a published sample. Skips the test, with a notice, where samples are absent. */
export function samplePath(name: string): string {
  const path = join(projectFolder, '../shared/samples', name);
  if (!existsSync(path)) {
    console.log(`Skipped: the sample ${name} is not here.`);
    test.skip();
  }
  return path;
}
