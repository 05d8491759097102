import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  className?: string;
}

export function SectionLabel({ children, className }: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      color="muted"
      className={twMerge('px-1 pt-2 text-xs font-semibold uppercase tracking-[0.6px]', className)}
    >
      {children}
    </Text>
  );
}
