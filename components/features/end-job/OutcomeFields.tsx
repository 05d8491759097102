import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { type Option, OptionGroup } from '@/components/primitives/form/OptionGroup';
import { useJobSelector } from '@/hooks/use-job';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { ARREST_EVENTS } from '@/lib/domain/catalogue/catalogue';
import { type JobEnd, NOT_CONVEYED_REASONS } from '@/lib/domain/job/job';
import { getLastEventTime } from '@/lib/domain/job/job-index';
import { NOT_CONVEYED_REASON_LABELS } from '@/lib/domain/job/labels';
import { formatClockTime } from '@/lib/domain/time/time-format';

const REASON_OPTIONS = NOT_CONVEYED_REASONS.map((value) => ({
  value,
  label: NOT_CONVEYED_REASON_LABELS[value],
}));

type RecognitionChoice = 'none' | 'tor' | 'chosen';

interface OutcomeFieldsProps {
  jobId: string;
  end: JobEnd;
  onChange: (end: JobEnd) => void;
  onChooseRecognitionTime: () => void;
}

export function isJobEndComplete({ outcome, notConveyedReason }: JobEnd): boolean {
  return outcome !== 'notConveyed' || Boolean(notConveyedReason);
}

function ReasonField({ end, onChange }: OutcomeFieldsProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <>
      <SectionLabel>Reason</SectionLabel>
      <OptionGroup
        label="Reason"
        options={REASON_OPTIONS}
        columnCount={hasLargeText ? 1 : undefined}
        value={end.notConveyedReason ?? null}
        onSelect={(notConveyedReason) => onChange({ ...end, notConveyedReason })}
      />
    </>
  );
}

function RecognitionField({
  jobId,
  end,
  onChange,
  onChooseRecognitionTime,
}: OutcomeFieldsProps): ReactElement {
  const torTime = useJobSelector(jobId, (job) => getLastEventTime(job, ARREST_EVENTS.tor.code));
  const { hasLargeText } = useWindowLayout();
  const time = end.lifeExtinctAt;
  const chosenTime = time && time.epochMs !== torTime?.epochMs ? time : null;
  const options: Option<RecognitionChoice>[] = [
    { value: 'none', label: 'Not recorded' },
    ...(torTime ? [{ value: 'tor' as const, label: `At TOR ${formatClockTime(torTime)}` }] : []),
    { value: 'chosen', label: chosenTime ? `At ${formatClockTime(chosenTime)}` : 'Choose time' },
  ];
  const timedChoice = chosenTime ? 'chosen' : 'tor';

  function selectChoice(choice: RecognitionChoice): void {
    if (choice === 'chosen') onChooseRecognitionTime();
    else onChange({ ...end, lifeExtinctAt: choice === 'tor' ? torTime : null });
  }

  return (
    <>
      <SectionLabel>Life extinct recognised</SectionLabel>
      <OptionGroup
        label="Life extinct recognised"
        options={options}
        columnCount={hasLargeText ? 1 : undefined}
        value={time ? timedChoice : 'none'}
        onSelect={selectChoice}
      />
    </>
  );
}

/** The details that belong to the outcome of `end`, if it has any. */
export function OutcomeFields(props: OutcomeFieldsProps): ReactElement | null {
  switch (props.end.outcome) {
    case 'notConveyed':
      return <ReasonField {...props} />;
    case 'lifeExtinct':
      return <RecognitionField {...props} />;
    case 'handover':
    case 'standDown':
      return null;
  }
}
