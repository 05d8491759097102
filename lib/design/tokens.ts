export const MIN_TARGET_SIZE = 64;
export const TABLET_MIN_WIDTH = 768;
export const SHEET_ANIMATION_MS = 300;

/** The same in every palette, so their classes need no variable. */
export const FIXED_COLORS = {
  white: '#ffffff',
  ink: '#020817',
  'hero-accent': '#4ade80',
  'danger-solid': '#dc2626',
  'news2-green': '#15803d',
  'news2-amber': '#fbbf24',
  'news2-orange': '#c2410c',
  'news2-red': '#b91c1c',
  'no-flow': '#ef4444',
  'low-flow': '#f59e0b',
  stripe: '#16a34a',
  'stripe-muted': '#94a3b8',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#f1f5f9',
  card: '#ffffff',
  foreground: '#020817',
  muted: '#475569',
  border: '#e2e8f0',
  outline: '#64748b',
  primary: '#0f172a',
  'primary-foreground': '#f8fafc',
  neutral: '#020817',
  'neutral-fill': '#e2e8f0',
  'neutral-border': '#e2e8f0',
  drug: '#1d4ed8',
  'drug-fill': '#eff6ff',
  'drug-border': '#bfdbfe',
  intervention: '#0f766e',
  'intervention-fill': '#f0fdfa',
  'intervention-border': '#99f6e4',
  danger: '#b91c1c',
  'danger-fill': '#fef2f2',
  'danger-border': '#fecaca',
  success: '#15803d',
  'success-fill': '#f0fdf4',
  'success-border': '#bbf7d0',
  warning: '#92400e',
  'warning-fill': '#fffbeb',
  'warning-border': '#fde68a',
  simulation: '#6d28d9',
  'simulation-fill': '#f5f3ff',
  'simulation-border': '#ddd6fe',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';
export type PaletteName = ColorScheme | 'simulation';

/** An accent. Each has three colour tokens: `tone` for text, `tone-fill` and `tone-border`. */
export type Tone =
  'neutral' | 'drug' | 'intervention' | 'danger' | 'success' | 'warning' | 'simulation';

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  background: '#020817',
  card: '#0f172a',
  foreground: '#f8fafc',
  muted: '#94a3b8',
  border: '#1e293b',
  outline: '#64748b',
  primary: '#f8fafc',
  'primary-foreground': '#0f172a',
  neutral: '#f8fafc',
  'neutral-fill': '#1e293b',
  'neutral-border': '#1e293b',
  drug: '#93c5fd',
  'drug-fill': '#172554',
  'drug-border': '#1e40af',
  intervention: '#5eead4',
  'intervention-fill': '#042f2e',
  'intervention-border': '#115e59',
  danger: '#fca5a5',
  'danger-fill': '#450a0a',
  'danger-border': '#991b1b',
  success: '#86efac',
  'success-fill': '#052e16',
  'success-border': '#166534',
  warning: '#fcd34d',
  'warning-fill': '#451a03',
  'warning-border': '#92400e',
  simulation: '#c4b5fd',
  'simulation-fill': '#2e1065',
  'simulation-border': '#5b21b6',
};

/** For content on a violet header, in both themes. */
const SIMULATION_COLORS: Palette = {
  ...DARK_COLORS,
  card: '#5b21b6',
  muted: '#ede9fe',
  border: '#4c1d95',
  outline: '#a78bfa',
  'neutral-fill': '#4c1d95',
  'neutral-border': '#4c1d95',
  drug: '#bfdbfe',
  danger: '#fecaca',
  simulation: '#ede9fe',
};

export const PALETTES: Record<PaletteName, Palette> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  simulation: SIMULATION_COLORS,
};

/** Keyed by Tailwind's weight names: each weight of a bundled font is its own family. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const FONT_SIZES: Record<string, [fontSize: string, lineHeight: string]> = {
  xs: ['12px', '16px'],
  sm: ['14px', '20px'],
  base: ['16px', '22px'],
  lg: ['18px', '24px'],
  xl: ['20px', '26px'],
  '2xl': ['24px', '30px'],
  '3xl': ['30px', '36px'],
  '4xl': ['40px', '46px'],
  '7xl': ['72px', '80px'],
};
