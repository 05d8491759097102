import type { ReactElement } from 'react';

import { Icon } from '@/components/primitives/display/Icon';
import { Text } from '@/components/primitives/display/Text';
import { PressTarget } from '@/components/primitives/form/PressTarget';
import { useJobSelector } from '@/hooks/use-job';
import type { EventType } from '@/lib/domain/catalogue/catalogue';
import { formatDose } from '@/lib/domain/catalogue/event-details';
import { findLastDose } from '@/lib/domain/catalogue/event-usage';
import { joinParts } from '@/lib/domain/text/text-format';

import { type EventForm, setDoseValue } from './use-event-form';

interface AsLastKeyProps {
  jobId: string;
  eventType: EventType;
  form: EventForm;
}

/** Copies the previous dose, unit and route. It keeps its position while there is none. */
export function AsLastKey({ jobId, eventType, form }: AsLastKeyProps): ReactElement {
  const lastDose = useJobSelector(jobId, (job) => findLastDose(job, eventType));
  const doseText = lastDose && formatDose(lastDose);

  function copyLastDose(): void {
    if (!lastDose) return;
    setDoseValue(form, 0, 'dose', lastDose.dose);
    setDoseValue(form, 0, 'unit', lastDose.unit);
    form.setValue('route', lastDose.route, { shouldDirty: true });
  }

  return (
    <PressTarget
      label={joinParts(['As last', doseText], ', ')}
      isDisabled={!lastDose}
      className={`flex-1 items-center justify-center gap-0.5 rounded-xl border ${lastDose ? 'border-drug-border bg-drug-fill' : 'border-border opacity-40'}`}
      onPress={copyLastDose}
    >
      <Icon name="repeat" color={lastDose ? 'drug' : 'foreground'} />
      <Text
        color={lastDose ? 'drug' : 'foreground'}
        maxFontSizeMultiplier={1.3}
        className="text-sm font-semibold"
      >
        As last
      </Text>
      {doseText && (
        <Text color="drug" maxFontSizeMultiplier={1.15} className="text-center text-xs font-medium">
          {doseText}
        </Text>
      )}
    </PressTarget>
  );
}
