import { createContext, useContext } from 'react';

import { categoryStyles, type Category } from './categories';
import { palettes, type ColorScheme, type Palette } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  getCategoryColor: (category: Category) => string;
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: palettes[scheme],
    getCategoryColor: (category) => categoryStyles[category][scheme],
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: createTheme('dark'),
  light: createTheme('light'),
};

export const ThemeContext = createContext(themes.dark);

/** Returns token values for props that take no class name, such as SVG fills and icon colors. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
