import { CATEGORIES, categoryStyles } from './categories';
import { parseHexColor } from './color';
import { palettes, TINT_OPACITY, TONES, type ColorName } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const SURFACES = ['background', 'card', 'input'] as const;

function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast of `foreground` on `surface`, tinted with `foreground` at `tintOpacity`. */
function getContrast(foreground: string, surface: string, tintOpacity = 0) {
  const foregroundChannels = parseHexColor(foreground);
  const backgroundChannels = parseHexColor(surface).map(
    (channel, index) => channel * (1 - tintOpacity) + foregroundChannels[index]! * tintOpacity,
  );
  const luminances = [foregroundChannels, backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TONES.flatMap((tone) =>
    [...SURFACES, 'accentTile' as const, 'frozenTile' as const].map(
      (surface) => [tone, surface] as const,
    ),
  ),
  ['foreground', 'selected'],
  ['accent', 'selected'],
  ['onAccent', 'accent'],
  ['onAccent', 'frozen'],
  ['onDestructive', 'destructive'],
];

test('black on white has the WCAG maximum contrast', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['dark', 'light'] as const)('%s palette', (scheme) => {
  const palette = palettes[scheme];

  test.each(TEXT_PAIRS)('%s text on %s has 4.5:1 contrast', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(TONES)('%s text on its own tint has 4.5:1 contrast', (tone) => {
    expect(getContrast(palette[tone], palette.card, TINT_OPACITY)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('the track of a switch that is off has 3:1 contrast', () => {
    expect(getContrast(palette.track, palette.card)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(CATEGORIES)('the %s icon on its own tint has 3:1 contrast', (category) => {
    expect(
      getContrast(categoryStyles[category][scheme], palette.card, TINT_OPACITY),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('no two categories share a color', () => {
    const colors = CATEGORIES.map((category) => categoryStyles[category][scheme]);
    expect(new Set(colors).size).toBe(CATEGORIES.length);
  });
});
