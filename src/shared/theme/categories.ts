import type { IconName } from './icon-name';
import type { ColorScheme } from './tokens';

/** Merchant categories in display order. */
export const CATEGORIES = [
  'grocery',
  'gas',
  'restaurants',
  'entertainment',
  'travel',
  'departmentStores',
  'shopping',
  'transport',
  'health',
  'utilities',
  'services',
  'atm',
  'gambling',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

type CategoryStyle = { icon: IconName } & Record<ColorScheme, string>;

export const categoryStyles: Record<Category, CategoryStyle> = {
  grocery: { icon: 'cart', dark: '#4ADE80', light: '#15803D' },
  gas: { icon: 'car', dark: '#FACC15', light: '#A16207' },
  restaurants: { icon: 'restaurant', dark: '#FB923C', light: '#C2410C' },
  entertainment: { icon: 'film', dark: '#C084FC', light: '#9333EA' },
  travel: { icon: 'airplane', dark: '#38BDF8', light: '#0277B5' },
  departmentStores: { icon: 'bag-handle', dark: '#F472B6', light: '#CE2470' },
  shopping: { icon: 'pricetag', dark: '#818CF8', light: '#4F46E5' },
  transport: { icon: 'bus', dark: '#2DD4BF', light: '#0F766E' },
  health: { icon: 'medkit', dark: '#FB7185', light: '#BE123C' },
  utilities: { icon: 'flash', dark: '#BEF264', light: '#5B7C0A' },
  services: { icon: 'construct', dark: '#D6B08C', light: '#85562D' },
  atm: { icon: 'cash', dark: '#94A3B8', light: '#475569' },
  gambling: { icon: 'dice', dark: '#F0ABFC', light: '#A21CAF' },
  other: { icon: 'ellipsis-horizontal', dark: '#A8A29E', light: '#78716C' },
};
