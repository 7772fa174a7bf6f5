const defaultTheme = require('tailwindcss/defaultTheme');

const { toKebabCase } = require('./src/shared/theme/color');
const { fontFamilies, palettes, radii } = require('./src/shared/theme/tokens');

const REM_PX = 16;

function mapValues(record, transform) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeProvider sets the variables, so one class name serves both color schemes.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(palettes.dark)
          .map(toKebabCase)
          .map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    // In px, so that a browser's font size scales text only, as a phone's font scale does.
    spacing: mapValues(defaultTheme.spacing, (value) =>
      value.endsWith('rem') ? `${parseFloat(value) * REM_PX}px` : value,
    ),
    // The Text component sets sizes, together with their font scale caps.
    fontSize: {},
    // Each weight is its own font family, so `font-semibold` selects a family.
    fontFamily: mapValues(fontFamilies, (family) => [family]),
    fontWeight: {},
    extend: { borderRadius: mapValues(radii, (radius) => `${radius}px`) },
  },
};
