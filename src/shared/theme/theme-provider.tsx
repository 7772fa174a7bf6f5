import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, useColorScheme, useWindowDimensions, View } from 'react-native';

import { usePreferences } from '@/shared/preferences/preferences-store';

import { parseHexColor, toKebabCase } from './color';
import { palettes, type Palette } from './tokens';
import { ManualFontScaleContext } from './use-font-size';
import { ThemeContext, themes } from './use-theme';

function createCssVariables(palette: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(palette).map(([name, hexColor]): [string, string] => [
    `--color-${toKebabCase(name)}`,
    parseHexColor(hexColor).join(' '),
  ]);
  return vars(Object.fromEntries(entries));
}

const cssVariables = {
  dark: createCssVariables(palettes.dark),
  light: createCssVariables(palettes.light),
};

/** Provides the palette of the system color scheme, or of the user's override. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const themePreference = usePreferences((state) => state.themePreference);
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  const { fontScale } = useWindowDimensions();

  return (
    <ThemeContext.Provider value={themes[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={cssVariables[scheme]}>
        <ManualFontScaleContext.Provider value={Platform.OS === 'web' ? fontScale : 1}>
          <View className="flex-1 bg-background">{children}</View>
        </ManualFontScaleContext.Provider>
      </View>
    </ThemeContext.Provider>
  );
}
