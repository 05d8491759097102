import type { ReactElement } from 'react';

import { AuditPanel } from '@/components/features/audit/AuditPanel';
import { LockGate } from '@/components/features/lock/LockGate';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';

import type { ScreenProps } from './screen-props';

export function AuditScreen({ navigation }: ScreenProps<'Audit'>): ReactElement {
  return (
    <LockGate title="Audit" onBack={navigation.goBack}>
      <ReadingColumn>
        <AuditPanel onBack={navigation.goBack} />
      </ReadingColumn>
    </LockGate>
  );
}
