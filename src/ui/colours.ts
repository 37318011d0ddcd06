// Cream paper, brown ink and one green for actions. All text is at least 7:1 on its ground.

export const lightColours = {
  page: '#FAF4E8',
  card: '#FFFDF8',
  sunken: '#F0E6D2',
  ink: '#2A2118',
  inkSoft: '#544636',
  primary: '#17503F',
  onPrimary: '#FFFDF8',
  danger: '#8C1D14',
  edge: '#857358',
  hairline: '#DDD0B8',
  tag: '#FFDF8E',
  onTag: '#2A2118',
  scrim: '#2A2118B3',
};

export type Colours = typeof lightColours;

export const darkColours: Colours = {
  page: '#191511',
  card: '#262019',
  sunken: '#332B21',
  ink: '#F6EDDC',
  inkSoft: '#D2C4AC',
  primary: '#9AD9BC',
  onPrimary: '#10241C',
  danger: '#FFB4A6',
  edge: '#978569',
  hairline: '#453A2C',
  tag: '#4A3810',
  onTag: '#FFEDBD',
  scrim: '#000000B3',
};

/** Pairs for things that are told apart by colour as well as by a word. */
export const lightAccents = {
  blue: { ink: '#0B4678', tint: '#DCECFA' },
  orange: { ink: '#7A2E00', tint: '#FFE4CF' },
  yellow: { ink: '#574300', tint: '#FBEFB0' },
  red: { ink: '#861B2D', tint: '#FDE1E2' },
  olive: { ink: '#354D0C', tint: '#E5F0C8' },
  slate: { ink: '#36424F', tint: '#E2E7EC' },
  plum: { ink: '#7A1A5C', tint: '#FAE0F0' },
  teal: { ink: '#044E52', tint: '#D3F0EE' },
  violet: { ink: '#45348C', tint: '#E9E4FB' },
  green: { ink: '#14502F', tint: '#D9F0DF' },
  rose: { ink: '#7C1740', tint: '#FCE3EC' },
  brick: { ink: '#7F1F0C', tint: '#FFE3DA' },
  brown: { ink: '#5C3A12', tint: '#F5E5CE' },
  sand: { ink: '#544636', tint: '#F0E6D2' },
};

export type Accent = keyof typeof lightAccents;

export const darkAccents: typeof lightAccents = {
  blue: { ink: '#A9D3F7', tint: '#14304A' },
  orange: { ink: '#FFC299', tint: '#47230C' },
  yellow: { ink: '#F2DB6B', tint: '#3A3108' },
  red: { ink: '#FFB8BE', tint: '#4A1B22' },
  olive: { ink: '#C5DF8E', tint: '#28340F' },
  slate: { ink: '#C5D0DC', tint: '#29313A' },
  plum: { ink: '#F7B6DF', tint: '#441936' },
  teal: { ink: '#8FDFDB', tint: '#0C3638' },
  violet: { ink: '#CFC4FA', tint: '#2D2552' },
  green: { ink: '#A5DFB8', tint: '#153522' },
  rose: { ink: '#FFBBD3', tint: '#451829' },
  brick: { ink: '#FFBFAE', tint: '#4A1D12' },
  brown: { ink: '#EBCB9F', tint: '#3B2A14' },
  sand: { ink: '#D2C4AC', tint: '#332B21' },
};
