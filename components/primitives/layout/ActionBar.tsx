import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

interface ActionBarProps {
  children: ReactNode;
  className?: string;
}

/** Primary actions, pinned below the scrolling body so that they stay in reach of the thumb. */
export function ActionBar({ children, className }: ActionBarProps): ReactElement {
  return <View className={twMerge('gap-2 px-3 py-2', className)}>{children}</View>;
}
