// Draws every picture that the phone projects need from assets/icon.svg.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { PNG } from 'pngjs';
import { lightAccents } from '../src/ui/colours';

const icon = readFileSync('assets/icon.svg', 'utf8');
const part = (id: string): RegExp => new RegExp(`<\\w+ id="${id}"[^>]*/>`);

const tag = icon.replace(part('ground'), '');
const rounded = icon.replace('id="ground"', 'rx="230"');
const tagWithoutHouse = tag.replace(part('house'), '');
const houseAlone = tag.replace('fill="#FFDF8E"', 'fill="none"');

/** A Lucide icon on a tinted disc, as on Home's quick finds. */
function shortcut(name: string, { ink, tint }: { ink: string; tint: string }): string {
  const source = readFileSync(
    `node_modules/lucide-react-native/dist/esm/icons/${name}.mjs`,
    'utf8',
  );
  const paths = [...source.matchAll(/\bd: "([^"]+)"/g)].map(([, d]) => `<path d="${d}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-12 -12 48 48">
    <circle cx="12" cy="12" r="22" fill="${tint}"/>
    <g fill="none" stroke="${ink}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      ${paths.join('')}
    </g>
  </svg>`;
}

type Options = { share?: number; cutOut?: string; opaque?: boolean };

async function draw(file: string, size: number, svg: string, options: Options = {}): Promise<void> {
  const { share = 1, cutOut, opaque } = options;
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  const margin = (size * (1 - share)) / 2;
  for (const layer of cutOut ? [svg, cutOut] : [svg]) {
    const image = await loadImage(Buffer.from(layer));
    context.drawImage(image, margin, margin, size * share, size * share);
    context.globalCompositeOperation = 'destination-out';
  }
  mkdirSync(dirname(file), { recursive: true });
  const png = await canvas.encode('png');
  writeFileSync(file, opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: 2 }) : png);
}

async function drawAll(): Promise<void> {
  const ios = 'ios/HomeGuide/Images.xcassets';
  // The App Store refuses an icon that has an alpha channel.
  await draw(`${ios}/AppIcon.appiconset/icon.png`, 1024, icon, { opaque: true });
  for (const scale of [2, 3]) {
    await draw(`${ios}/LaunchTag.imageset/tag@${scale}x.png`, 160 * scale, rounded, {
      share: 0.75,
    });
  }

  const shortcuts = {
    water: shortcut('droplets', lightAccents.blue),
    gas: shortcut('flame', lightAccents.orange),
    electric: shortcut('zap', lightAccents.yellow),
    add: shortcut('plus', lightAccents.green),
  };
  for (const [density, scale] of Object.entries({ hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 })) {
    const android = `android/app/src/main/res/mipmap-${density}`;
    // A launcher may cut away all but a circle 66 dp across.
    const share = 0.66;
    await draw(`${android}/ic_launcher_foreground.png`, 108 * scale, tag, { share });
    const cutOut = houseAlone;
    await draw(`${android}/ic_launcher_monochrome.png`, 108 * scale, tagWithoutHouse, {
      share,
      cutOut,
    });
    for (const [name, svg] of Object.entries(shortcuts)) {
      await draw(`${android}/shortcut_${name}.png`, 48 * scale, svg);
    }
  }
}

void drawAll();
