import { useColorScheme } from 'react-native';

const SYSTEM_COLORS = {
  dark: { surface: '#2C2C2E', text: '#FFFFFF', muted: '#B4B4BA', line: '#48484A', link: '#6CB4FF' },
  light: {
    surface: '#FFFFFF',
    text: '#000000',
    muted: '#5C5C61',
    line: '#D8D8DC',
    link: '#0060D0',
  },
};

export type SystemColors = typeof SYSTEM_COLORS.dark;

/** System surfaces follow the device's color scheme, not the app's theme. */
export function useSystemColors(): SystemColors {
  return SYSTEM_COLORS[useColorScheme() === 'light' ? 'light' : 'dark'];
}
