import { type ReactElement, type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { Button } from '@/components/primitives/form/Button';
import { ActionBar } from '@/components/primitives/layout/ActionBar';
import { ReadingColumn } from '@/components/primitives/layout/ReadingColumn';
import { ScreenHeader } from '@/components/primitives/layout/ScreenHeader';
import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { useStores } from '@/hooks/use-app';
import { useIsLocked } from '@/hooks/use-is-locked';
import { useSheet } from '@/hooks/use-sheet';

interface LockedViewProps {
  /** Adds a header to the locked state. */
  title?: string;
  onBack?: () => void;
}

function LockedView({ title, onBack }: LockedViewProps): ReactElement {
  const { appLock } = useStores();
  const { closeSheet } = useSheet();

  // A sheet is drawn above the screen that opened it, so it would stay readable.
  useEffect(() => closeSheet(), [closeSheet]);

  return (
    <ReadingColumn>
      {title && <ScreenHeader title={title} onBack={onBack} />}
      <ScrollColumn>
        <EmptyState
          icon="lock-outline"
          title="Locked"
          message="Unlock with this device’s face, fingerprint or passcode. You can start and record a job without unlocking."
        />
      </ScrollColumn>
      <ActionBar>
        <Button
          label="Unlock"
          icon="lock-open-variant-outline"
          variant="primary"
          size="large"
          onPress={() => void appLock.unlock()}
        />
      </ActionBar>
    </ReadingColumn>
  );
}

interface LockGateProps extends LockedViewProps {
  /** True for the active job, which never needs unlocking. */
  isExempt?: boolean;
  children: ReactNode;
}

/** Mounts `children` only while the app lock is off or open. */
export function LockGate({ isExempt, children, ...props }: LockGateProps): ReactNode {
  return useIsLocked() && !isExempt ? <LockedView {...props} /> : children;
}
