import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { Text, type TextProps } from '@/components/primitives/display/Text';

/** Larger text would push a 64-point button off the display. */
export const MAX_WATCH_FONT_SCALE = 1.15;

export function WatchText({ className, ...props }: TextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_WATCH_FONT_SCALE}
      className={twMerge('text-center', className)}
      {...props}
    />
  );
}
