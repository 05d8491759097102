import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Fills a phone, and centres a column of readable width on a tablet. */
export function ReadingColumn({ children }: { children: ReactNode }): ReactElement {
  return <View className="w-full max-w-[760px] flex-1 self-center">{children}</View>;
}
