// The sample home's pictures, as SVG. Each thing is drawn in a box of 200 by 200.

const box = (x: number, y: number, w: number, h: number, fill: string, round = 4): string =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${fill}"/>`;
const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const line = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const copper = '#B8733D';
const steel = '#8E979E';
const dark = '#33383C';
const white = '#F6F5F1';
const red = '#C62F23';

const things = {
  valve: [
    line('M100 -400V400', copper, 24),
    line('M94 -400V400', '#D9985F', 5),
    box(80, 52, 40, 96, '#C9A23F', 8),
    times(2, (n) => box(76, 46 + n * 96, 48, 14, '#A9842B')),
    line('M100 100m-44 0a44 44 0 1 0 88 0a44 44 0 1 0 -88 0M60 100H140M100 60V140', red, 11),
    disc(100, 100, 11, steel),
  ],
  fuseBox: [
    line('M70 -400V20M130 -400V20', steel, 10),
    box(35, 10, 130, 180, steel, 6),
    box(45, 20, 110, 160, '#C4CACE'),
    box(76, 28, 48, 22, dark),
    box(90, 33, 20, 12, red, 2),
    times(12, (n) => box(56 + (n % 2) * 48, 60 + (n >> 1) * 19, 40, 14, dark, 2)),
    times(12, (n) => box(74 + (n % 2) * 38, 63 + (n >> 1) * 19, 14, 8, white, 1)),
  ],
  gasMeter: [
    line('M20 400V40H75V70M125 70V40H400', '#6B7379', 16),
    box(50, 62, 105, 110, '#B9C0C4', 16),
    box(66, 80, 73, 30, white),
    times(4, (n) => disc(77 + n * 17, 95, 6, dark)),
    box(8, 112, 24, 36, '#C9A23F'),
    line('M20 130V78', '#F2C500', 12),
  ],
  key: [
    box(20, 14, 160, 26, '#8A5A33'),
    times(3, (n) => line(`M${50 + n * 50} 28V50`, steel, 6)),
    line('M100 66m-15 0a15 15 0 1 0 30 0a15 15 0 1 0 -30 0', steel, 4),
    disc(100, 100, 22, '#D4AC3A'),
    disc(100, 90, 6, '#8F7220'),
    line('M100 118V180M100 176H114M100 160H112', '#D4AC3A', 10),
  ],
  safe: [
    box(25, 30, 150, 160, dark, 10),
    box(37, 42, 126, 136, '#4C555B', 6),
    times(9, (n) => box(56 + (n % 3) * 17, 80 + Math.floor(n / 3) * 19, 12, 14, white, 2)),
    disc(132, 108, 15, steel),
    line('M132 108V138', steel, 8),
  ],
  router: [
    box(-20, 160, 240, 14, '#8A5A33'),
    line('M55 125L42 45M145 125L158 45', dark, 8),
    box(25, 118, 150, 42, white, 12),
    times(5, (n) => disc(60 + n * 20, 140, 4, '#2E9E57')),
    line('M78 82Q100 62 122 82M88 96Q100 85 112 96', '#2F6FA8', 6),
  ],
  extinguisher: [
    box(70, 50, 60, 140, red, 26),
    box(90, 28, 20, 26, steel),
    line('M95 30L138 16M100 34H136M92 40Q48 44 52 130', dark, 8),
    box(70, 96, 60, 46, white, 0),
    times(3, (n) => line(`M82 ${108 + n * 11}H118`, steel, 4)),
  ],
  firstAid: [
    line('M75 60V42H125V60', dark, 9),
    box(25, 58, 150, 112, '#2E7D4B', 14),
    box(88, 80, 24, 68, white, 2),
    box(66, 102, 68, 24, white, 2),
  ],
  furnace: [
    box(70, -400, 60, 420, '#B9C0C4', 0),
    box(40, 10, 120, 190, '#DAD7CD', 6),
    times(6, (n) => line(`M60 ${34 + n * 11}H140`, steel, 4)),
    line('M40 112H160', steel, 2),
    box(60, 130, 44, 26, '#F2C500', 2),
    disc(132, 143, 7, red),
  ],
  waterHeater: [
    line('M80 -400V20M120 -400V20', copper, 9),
    box(55, 10, 90, 190, white, 22),
    box(74, 56, 52, 40, '#F2C500', 2),
    box(84, 150, 32, 26, dark),
    disc(100, 163, 7, red),
  ],
  smokeAlarm: [
    disc(100, 100, 72, '#D7D4CB'),
    disc(100, 100, 64, white),
    times(5, (n) => line(`M${72 + n * 14} 62V82`, steel, 5)),
    disc(100, 118, 18, '#D7D4CB'),
    disc(138, 118, 4, red),
  ],
  flashlight: [
    box(20, 86, 115, 34, dark, 10),
    `<path d="M125 86L165 70V136L125 120Z" fill="#F2C500"/>`,
    box(162, 68, 14, 70, steel),
    box(78, 79, 22, 10, red),
  ],
};

export type Thing = keyof typeof things;

const bricks = (ground: string, mortar: string): string =>
  box(0, 0, 1200, 900, ground, 0) +
  times(12, (row) => line(`M0 ${row * 80}H1200`, mortar, 6)) +
  times(84, (n) => {
    const row = Math.floor(n / 7);
    return line(`M${(n % 7) * 200 + (row % 2) * 100} ${row * 80}v80`, mortar, 6);
  });

const walls = {
  block: bricks('#B7B2A6', '#A39E92'),
  brick: bricks('#A65B44', '#C9B8A3'),
  paint: box(0, 0, 1200, 900, '#C9D8D2', 0),
  wood:
    box(0, 0, 1200, 900, '#D8B98C', 0) + times(6, (n) => line(`M${n * 220} 0V900`, '#C3A172', 8)),
};

export type Wall = keyof typeof walls;

const place = (thing: Thing, x: number, y: number, scale: number): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${things[thing].join('')}</g>`;

const picture = (...parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${parts.join('')}</svg>`;

export function closeUp(thing: Thing, wall: Wall): string {
  return picture(walls[wall], place(thing, 240, 90, 3.6));
}

export const basementView = picture(
  walls.block,
  place('valve', 90, 430, 0.9),
  line('M180 0V90', copper, 22),
  box(0, 740, 1200, 160, '#7D7A73', 0),
  place('furnace', 230, 260, 2.6),
  place('waterHeater', 560, 330, 2.25),
  place('fuseBox', 920, 200, 1.25),
  box(0, 0, 1200, 46, '#8A5A33', 0),
);
