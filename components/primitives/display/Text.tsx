import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twMerge } from 'tailwind-merge';

import type { ColorToken } from '@/lib/design/tokens';

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  color?: ColorToken;
  /** Gives digits equal widths. Set it for every time and figure. */
  isTabular?: boolean;
}

const MAX_FONT_SCALE = 2;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({
  color = 'foreground',
  isTabular,
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={twMerge(`font-normal text-base text-${color}`, className)}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...props}
    />
  );
}
