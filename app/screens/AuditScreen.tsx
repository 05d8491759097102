import type { ReactElement } from 'react';

import { AuditPanel } from '@/components/features/audit/AuditPanel';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function AuditScreen({ navigation }: ScreenProps<'Audit'>): ReactElement {
  return (
    <ReadingColumn>
      <AuditPanel onBack={navigation.goBack} />
    </ReadingColumn>
  );
}
