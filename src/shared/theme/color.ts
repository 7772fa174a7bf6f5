/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseHexColor(hexColor: string): number[] {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Returns a `#RRGGBB` color as `rgba()` with `opacity` from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseHexColor(hexColor).join(', ')}, ${opacity})`;
}

/** Converts a palette key such as `onAccent` to its Tailwind name, `on-accent`. */
export function toKebabCase(colorName: string): string {
  return colorName.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
