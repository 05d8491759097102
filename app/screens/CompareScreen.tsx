import type { ReactElement } from 'react';

import { ComparisonLoader } from '@/components/features/compare/ComparisonLoader';
import { LockGate } from '@/components/features/lock/LockGate';

import type { ScreenProps } from './screen-props';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactElement {
  return (
    <LockGate title="Compare" onBack={navigation.goBack}>
      <ComparisonLoader jobIds={route.params.jobIds} onBack={navigation.goBack} />
    </LockGate>
  );
}
