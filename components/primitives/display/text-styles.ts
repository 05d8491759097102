import { StyleSheet, type TextStyle } from 'react-native';

import { FONT_FAMILIES, FONT_SIZES } from '@/lib/design/tokens';

const CLASS_STYLES: Record<string, TextStyle> = {
  ...Object.fromEntries(
    Object.entries(FONT_SIZES).map(([name, [fontSize, lineHeight]]) => [
      `text-${name}`,
      { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) },
    ]),
  ),
  ...Object.fromEntries(
    Object.entries(FONT_FAMILIES).map(([name, fontFamily]) => [`font-${name}`, { fontFamily }]),
  ),
  'text-center': { textAlign: 'center' },
  'text-right': { textAlign: 'right' },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  'shrink-0': { flexShrink: 0 },
  'ml-auto': { marginLeft: 'auto' },
  'max-w-[40%]': { maxWidth: '40%' },
  'flex-1': { flex: 1 },
};

export const DEFAULT_TEXT_CLASSES = 'font-normal text-base';

const styleCache = new Map<string, TextStyle | null>();

function getClassStyle(name: string): TextStyle | undefined {
  const [, utility, length] = /^(leading|tracking)-\[(-?[\d.]+)px]$/.exec(name) ?? [];
  if (utility === 'leading') return { lineHeight: Number(length) };
  if (utility === 'tracking') return { letterSpacing: Number(length) };
  return CLASS_STYLES[name];
}

function createTextStyle(className: string): TextStyle | null {
  const classStyles = `${DEFAULT_TEXT_CLASSES} ${className}`.trim().split(/\s+/).map(getClassStyle);
  if (classStyles.includes(undefined)) return null;
  const style: TextStyle = Object.assign({}, ...classStyles);
  return StyleSheet.create({ style }).style;
}

/**
 * Returns the style of text with only the commonest classes, or null if it has any other. NativeWind
 * resolves classes again for every mounted element, and text is about half of all elements.
 */
export function getTextStyle(className: string): TextStyle | null {
  if (!styleCache.has(className)) styleCache.set(className, createTextStyle(className));
  return styleCache.get(className) ?? null;
}
