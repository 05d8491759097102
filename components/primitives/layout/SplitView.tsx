import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/hooks/use-window-layout';

interface SplitViewProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** The side that a phone shows. It stays mounted when the window is resized or rotated. */
  phoneSide: 'primary' | 'secondary';
}

/** A fixed-width primary column beside the secondary content on a tablet, and one of them on a phone. */
export function SplitView({ primary, secondary, phoneSide }: SplitViewProps): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <View className="flex-1 flex-row">
      {(isTablet || phoneSide === 'primary') && (
        <View className={isTablet ? 'w-[34%] min-w-[360px]' : 'flex-1'}>{primary}</View>
      )}
      {(isTablet || phoneSide === 'secondary') && <View className="flex-1">{secondary}</View>}
    </View>
  );
}
