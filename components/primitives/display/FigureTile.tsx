import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface FigureTileProps {
  label: string;
  /** The figure, as a `Text` or `ClockText` with `FIGURE_TEXT_CLASSES`. */
  children: ReactNode;
  caption?: string | null;
}

export const FIGURE_TEXT_CLASSES = 'text-2xl font-bold';

export function FigureTile({ label, children, caption }: FigureTileProps): ReactElement {
  return (
    <Card accessible testID={`figure-${label}`} className="min-h-16 flex-1 rounded-xl px-3 py-2">
      <Text color="muted" className="text-xs">
        {label}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {children}
        {caption ? (
          <Text color="muted" className="shrink text-xs">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}
