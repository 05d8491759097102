import type { ReactElement } from 'react';

import type { Drug } from '@/lib/domain/catalogue/catalogue';

import { EventButton } from '../events/EventButton';
import { useArrestLogging } from './use-arrest-logging';

interface ArrestDrugButtonProps {
  jobId: string;
  drug: Drug;
  /** Runs before the press is handled, so it can close a sheet that the press may replace. */
  onBeforePress?: () => void;
}

export function ArrestDrugButton({
  jobId,
  drug,
  onBeforePress,
}: ArrestDrugButtonProps): ReactElement {
  const { onPress, onLongPress } = useArrestLogging(jobId, drug);

  function handlePress(): void {
    onBeforePress?.();
    onPress();
  }

  return (
    <EventButton jobId={jobId} eventType={drug} onPress={handlePress} onLongPress={onLongPress} />
  );
}
