import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Primary actions, pinned below the scrolling body so that they stay in reach of the thumb. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-2 px-3 py-2">{children}</View>;
}
