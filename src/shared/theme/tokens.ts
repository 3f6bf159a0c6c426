// The one source of the look: Tailwind's config and the components both read this file.

const dark = {
  canvas: '#080808',
  card: '#111111',
  well: '#1C1C1C',
  raised: '#333333',
  hairline: '#262626',
  ink: '#F2F2F2',
  soft: '#9A9A9A',
  accent: '#22D3EE',
  accentDeep: '#0EA5C6',
  accentTint: '#132B2F',
  onAccent: '#080808',
  good: '#22C55E',
  caution: '#EAB308',
  danger: '#F87171',
  scrim: '#000000B3',
  blue: '#60A5FA',
  violet: '#A78BFA',
  amber: '#FBBF24',
  teal: '#2DD4BF',
  orange: '#FB923C',
  pink: '#F472B6',
  lime: '#A3E635',
  sand: '#D6B38A',
  slate: '#94A3B8',
};

export type Palette = typeof dark;

/** The name of a colour, which each theme gives its own value. */
export type Tone = keyof Palette;

const light: Palette = {
  canvas: '#F4F6F7',
  card: '#FFFFFF',
  well: '#E9EDEF',
  raised: '#FFFFFF',
  hairline: '#DDE2E5',
  ink: '#0B0F11',
  soft: '#5B6469',
  accent: '#0E7490',
  accentDeep: '#155E75',
  accentTint: '#E6F1F4',
  onAccent: '#FFFFFF',
  good: '#15803D',
  caution: '#854D0E',
  danger: '#B91C1C',
  scrim: '#0B0F1166',
  blue: '#2563EB',
  violet: '#7C3AED',
  amber: '#B45309',
  teal: '#0F766E',
  orange: '#C2410C',
  pink: '#C81E6B',
  lime: '#4D7C0F',
  sand: '#7C5A33',
  slate: '#475569',
};

export const PALETTES = { light, dark };

export type Scheme = keyof typeof PALETTES;

export const GUTTER = 20;
export const TOUCH_TARGET = 44;
export const WIDEST_CONTENT = 640;

export const CORNERS = { control: 14, row: 16, tile: 18, card: 22 };

export const TYPE_SIZES = {
  caption: 11,
  small: 13,
  body: 15,
  lead: 17,
  title: 20,
  heading: 24,
  display: 30,
  figure: 40,
};

export const LARGEST_TEXT_SCALE = 2;

export const SPRING = { damping: 24, stiffness: 260, mass: 0.8 };

/** A colour at the strength of a disc behind an icon. */
export const tinted = (color: string): string => `${color}24`;
