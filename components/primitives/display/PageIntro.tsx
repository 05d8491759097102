import type { ReactElement } from 'react';

import { Text } from '@/components/primitives/display/Text';

export function PageIntro({ children }: { children: string }): ReactElement {
  return (
    <Text color="muted" className="px-1 pb-1 text-sm">
      {children}
    </Text>
  );
}
