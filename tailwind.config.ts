import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { CORNERS, GUTTER, PALETTES, TOUCH_TARGET, TYPE_SIZES } from './src/shared/theme/tokens';

const mapValues = <Value>(
  table: Record<string, Value>,
  toCss: (value: Value, name: string) => string,
) => Object.fromEntries(Object.entries(table).map(([name, value]) => [name, toCss(value, name)]));

const STEPS = [0.5, 1.5, 2.5, 3.5, ...Array.from({ length: 81 }, (_, step) => step)];

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.dark, (_, tone) => `var(--${tone})`),
    },
    // Type is in rem and space in px, so that a browser's text size enlarges what a phone's does.
    fontSize: mapValues(TYPE_SIZES, (size) => `${size / 16}rem`),
    spacing: {
      ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])),
      px: '1px',
      gutter: `${GUTTER}px`,
      touch: `${TOUCH_TARGET}px`,
    },
    borderRadius: { none: '0px', full: '9999px', ...mapValues(CORNERS, (corner) => `${corner}px`) },
  },
} satisfies Config;
