/** Design tokens. tailwind.config.js loads this file in Node, so it must import nothing. */

export type ColorScheme = 'dark' | 'light';

const darkPalette = {
  background: '#08090A',
  card: '#121416',
  input: '#181B1D',
  border: '#262A2D',
  /** Sliding indicator of a segmented control. */
  selected: '#363C40',
  /** Track of a switch that is off. */
  track: '#5F686C',
  thumb: '#FFFFFF',
  foreground: '#F2F4F3',
  muted: '#A0A8A5',
  accent: '#34E0B0',
  onAccent: '#04140F',
  frozen: '#8CD3FF',
  warning: '#FBBF24',
  danger: '#FF7A7A',
  /** Fill of a destructive button; `danger` is the text and icon color. */
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  /** First gradient stops of a tile; each gradient ends at `card`. */
  accentTile: '#173D32',
  frozenTile: '#263946',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#F4F6F5',
  card: '#FFFFFF',
  input: '#E9EDEB',
  border: '#DDE3E0',
  selected: '#FFFFFF',
  track: '#7D8883',
  thumb: '#FFFFFF',
  foreground: '#0D1412',
  muted: '#55605B',
  accent: '#046B52',
  onAccent: '#FFFFFF',
  frozen: '#075E9B',
  warning: '#8A4B00',
  danger: '#B91C1C',
  destructive: '#B91C1C',
  onDestructive: '#FFFFFF',
  accentTile: '#C5E6DA',
  frozenTile: '#CBE1F3',
};

export const palettes: Record<ColorScheme, Palette> = { dark: darkPalette, light: lightPalette };

/** Semantic colors that are legible as text on every surface and on their own tint. */
export const TONES = ['foreground', 'muted', 'accent', 'frozen', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number];

/** Opacity of the fill behind a tinted icon, badge or notice. */
export const TINT_OPACITY = 0.13;

export const spacing = { gutter: 20, gap: 12, touchTarget: 44 } as const;

export const radii = { control: 16, card: 20, tile: 24 } as const;

export const toastShadow = '0 6px 24px rgba(0, 0, 0, 0.28)';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** `maxScale` caps the system font scale: large sizes are already legible and must fit 320 pt. */
export const typeScale = {
  xs: { fontSize: 11, lineHeight: 15, letterSpacing: 0, maxScale: 2 },
  sm: { fontSize: 13, lineHeight: 18, letterSpacing: 0, maxScale: 2 },
  base: { fontSize: 15, lineHeight: 21, letterSpacing: 0, maxScale: 2 },
  lg: { fontSize: 17, lineHeight: 23, letterSpacing: 0, maxScale: 2 },
  xl: { fontSize: 20, lineHeight: 26, letterSpacing: -0.2, maxScale: 1.6 },
  '2xl': { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, maxScale: 1.25 },
  '3xl': { fontSize: 32, lineHeight: 38, letterSpacing: -0.9, maxScale: 1.2 },
  '4xl': { fontSize: 40, lineHeight: 48, letterSpacing: -1.2, maxScale: 1.1 },
} as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 180, normal: 320, slow: 700 } as const;
