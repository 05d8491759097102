import type { SyringeColor } from '../domain/catalogue/catalogue';

/** A syringe label is the same colour in both themes, so these are not theme variables. */
export const SYRINGE_COLOR_VALUES: Record<SyringeColor, string> = {
  yellow: '#facc15',
  blue: '#38bdf8',
  red: '#f43f5e',
  orange: '#fb923c',
  violet: '#c4a1e0',
  green: '#84cc6a',
  salmon: '#fdb9a3',
  grey: '#a8a29e',
};
