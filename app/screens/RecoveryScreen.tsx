import type { ReactElement } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { useActiveJobId } from '@/hooks/use-job';

/** Replaces a screen that threw. The stores live above every error boundary, so the job is intact. */
export function RecoveryScreen({ onContinue }: { onContinue: () => void }): ReactElement {
  const hasActiveJob = useActiveJobId() !== null;
  return (
    <ReadingColumn>
      <EmptyState
        icon="shield-check"
        tone="warning"
        title="This screen stopped working"
        message={
          hasActiveJob
            ? 'Your job is safe. Every entry is kept and its clocks are still running.'
            : 'Your jobs and settings are safe.'
        }
      />
      <ActionBar>
        <Button label="Carry on" variant="primary" size="large" onPress={onContinue} />
      </ActionBar>
    </ReadingColumn>
  );
}
