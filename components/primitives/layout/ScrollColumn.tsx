import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';

interface ScrollColumnProps {
  children: ReactNode;
  className?: string;
}

/** The scrolling body of a screen or pane, with the standard padding and gaps. */
export function ScrollColumn({ children, className }: ScrollColumnProps): ReactElement {
  return (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={twMerge('grow gap-2 px-3 py-2', className)}
    >
      {children}
    </ScrollView>
  );
}
