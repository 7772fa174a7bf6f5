import { useWindowDimensions } from 'react-native';

/** Window width in points, divided by the font scale, under which two columns of text clip. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** The same measure, under which a row has little width left beside its icon and control. */
export const MIN_WIDE_ROW_WIDTH = 350;

/** Returns true when the font scale is too large for side-by-side text. */
export function useStackedLayout(minWidth = MIN_TWO_COLUMN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
