// The model's own colours. They are here, not in the theme, since the guide prints them too.

/** A material's colour in full light and in full shade, and the ink of its edges. */
type Colours = readonly [light: string, shade: string, edge: string];

const light = {
  floor: ['#E6D3B0', '#E6D3B0', '#857358'],
  wall: ['#FFFFFC', '#D9CFBD', '#857358'],
  wallTop: ['#544636', '#544636', '#544636'],
  door: ['#D9B382', '#AD8654', '#6E5230'],
  glass: ['#D5EAF7', '#A9CCE3', '#4F7794'],
  wood: ['#E2BC8A', '#A67C4B', '#6E5230'],
  fabric: ['#A9C7B4', '#66907A', '#35594A'],
  linen: ['#FFFFFF', '#CFCABE', '#77705F'],
  appliance: ['#F4F7F9', '#AEB9C2', '#56636E'],
  stone: ['#D8D0C4', '#9C9283', '#5F5648'],
  screen: ['#5A5F66', '#2C3036', '#1D2024'],
} satisfies Record<string, Colours>;

export type Material = keyof typeof light;

const dark: Record<Material, Colours> = {
  floor: ['#4A3D2D', '#4A3D2D', '#1E1913'],
  wall: ['#8C806E', '#574D40', '#2A2118'],
  wallTop: ['#E4D7BF', '#E4D7BF', '#E4D7BF'],
  door: ['#A37B4B', '#6F5130', '#2E2113'],
  glass: ['#7FA6C0', '#50758E', '#1F3544'],
  wood: ['#B88E5B', '#6F5130', '#2E2113'],
  fabric: ['#78A58C', '#3E6351', '#172B22'],
  linen: ['#DDD6C8', '#8F887A', '#3A352B'],
  appliance: ['#C2CBD2', '#6F7B85', '#272F36'],
  stone: ['#A39A8C', '#635B4F', '#2A251D'],
  screen: ['#3C4046', '#1B1E22', '#0C0D0F'],
};

export const toneCount = 16;

/** Each material's tones, from full light to full shade, and its edge. */
export type Palette = Record<Material, { tones: readonly string[]; edge: string }>;

function mixed(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [a, b] = [from, to].map((colour) => parseInt(colour.slice(at, at + 2), 16)) as [
      number,
      number,
    ];
    return Math.round(a + (b - a) * share)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function paletteOf(colours: Record<Material, Colours>): Palette {
  const entries = Object.entries(colours).map(([material, [lit, shade, edge]]) => {
    const tones = Array.from({ length: toneCount }, (_, tone) =>
      mixed(lit, shade, tone / (toneCount - 1)),
    );
    return [material, { tones, edge }];
  });
  return Object.fromEntries(entries);
}

export const palettes = { light: paletteOf(light), dark: paletteOf(dark) };
