import type { ReactElement } from 'react';

import { ListRow } from '@/components/primitives/display/ListRow';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import type { ClockChange } from '@/lib/domain/time/clock-change';
import {
  confirmClockChanges,
  formatClockChange,
  getUnconfirmedClockChanges,
} from '@/lib/domain/time/clock-changes';

const ADVICE =
  'A figure that spans the change shows “Check times”. Correct a wrong time in Timings or the event log, or confirm that the times are right as they stand.';

function ClockChangeRow({
  jobId,
  changes,
}: {
  jobId: string;
  changes: ClockChange[];
}): ReactElement {
  const { updateJob } = useJobActions(jobId);
  const { openSheet } = useSheet();
  const getNow = useGetNow();

  function openConfirmation(): void {
    openSheet(
      <ConfirmSheet
        title="The clock was changed"
        message={`${changes.map((change) => formatClockChange(change)).join(' ')}\n\n${ADVICE}`}
        icon="clock-alert-outline"
        confirmLabel="Times are right"
        onConfirm={() => updateJob((job) => confirmClockChanges(job, getNow()))}
      />,
    );
  }

  return (
    <ListRow
      title="The clock was changed"
      subtitle="Correct or confirm the times"
      icon="clock-alert-outline"
      tone="warning"
      className="rounded-xl border border-warning-border bg-warning-fill px-3 py-1"
      onPress={openConfirmation}
    />
  );
}

/** Shown from a change of the device's clock until the user confirms the job's times. */
export function ClockChangeNotice({ jobId }: { jobId: string }): ReactElement | null {
  const changes = useJobSelector(jobId, getUnconfirmedClockChanges);
  return changes.length > 0 ? <ClockChangeRow jobId={jobId} changes={changes} /> : null;
}
