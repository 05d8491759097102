import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/lib/design/tokens';

import { DEFAULT_TEXT_CLASSES, getTextStyle } from './text-styles';

export interface TextProps extends NativeTextProps {
  color?: ColorToken;
  /** Gives digits equal widths. Set it for every time and figure. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  color = 'foreground',
  isTabular,
  className = '',
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const classStyle = getTextStyle(className);
  const tabularStyle = isTabular ? TABULAR_STYLE : undefined;
  if (classStyle) {
    return (
      <NativeText
        cssInterop={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[classStyle, { color: palette[color] }, tabularStyle, style]}
        {...props}
      />
    );
  }
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(DEFAULT_TEXT_CLASSES, `text-${color}`, className)}
      // NativeWind can append its classes to a style array, which React Compiler then reuses.
      style={StyleSheet.flatten([tabularStyle, style])}
      {...props}
    />
  );
}
