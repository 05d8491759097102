import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';

export function HistoryFailure(): ReactElement {
  const { history } = useStores();
  return (
    <EmptyState
      icon="database-alert"
      tone="warning"
      title="Jobs could not be read"
      message="Nothing has been changed or deleted."
    >
      <Button label="Try again" icon="refresh" onPress={history.notifyChanged} />
    </EmptyState>
  );
}
