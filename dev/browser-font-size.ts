import { Dimensions, Platform } from 'react-native';

const DEFAULT_FONT_SIZE_PX = 16;

/**
 * Reports the browser's font size as the system font scale, which react-native-web fixes at 1.
 * The preview then switches to the layouts for large text, as a phone does.
 */
export function followBrowserFontSize(): void {
  if (Platform.OS !== 'web') {
    return;
  }
  function updateFontScale(): void {
    const fontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    Dimensions.get('window').fontScale = fontSize / DEFAULT_FONT_SIZE_PX;
  }
  updateFontScale();
  Dimensions.addEventListener('change', updateFontScale);
}
