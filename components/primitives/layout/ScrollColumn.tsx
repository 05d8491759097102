import type { ReactElement, ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

import { ScrollArea } from './ScrollArea';

interface ScrollColumnProps {
  children: ReactNode;
  className?: string;
}

/** The scrolling body of a screen or pane, with the standard padding and gaps. */
export function ScrollColumn({ children, className }: ScrollColumnProps): ReactElement {
  return (
    <ScrollArea contentContainerClassName={twMerge('grow gap-2 px-3 py-2', className)}>
      {children}
    </ScrollArea>
  );
}
