import { createContext, useContext } from 'react';

/** The font scale that the app must apply itself: 1 on iOS and Android, which scale text natively. */
export const ManualFontScaleContext = createContext(1);

/** Returns a function that scales a font size or line height, by at most `maxScale`. */
export function useFontSize(maxScale: number): (size: number) => number {
  const scale = Math.min(useContext(ManualFontScaleContext), maxScale);
  return (size) => size * scale;
}
