import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import type { Outcome } from '@/lib/domain/job/job';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount } from '@/lib/domain/text/text-format';

import { OUTCOME_ICONS } from '../job/appearance';
import { JobDetailsSheet } from '../job/JobDetailsSheet';
import { ConfirmEndSheet } from './ConfirmEndSheet';
import { useEndJob } from './use-end-job';

// The lower rows open over the Dashboard's End job button, so a repeated tap lands on one of them.
// They must be the outcomes that always have a second step.
const OUTCOME_HAS_DETAILS: Record<Outcome, boolean> = {
  handover: false,
  standDown: false,
  notConveyed: true,
  lifeExtinct: true,
};

export function EndJobSheet({ jobId }: { jobId: string }): ReactElement {
  const { jobs } = useStores();
  const entryCount = useJobSelector(jobId, (job) => job.entries.length);
  const confirmations = useSettings((settings) => settings.confirmations);
  const { getWarnings, endJobNow } = useEndJob(jobId);
  const { openSheet } = useSheet();
  const navigator = useNavigator();
  const getNow = useGetNow();

  function selectOutcome(outcome: Outcome): void {
    const end = { outcome, endedAt: getNow() };
    if (confirmations || OUTCOME_HAS_DETAILS[outcome] || getWarnings(end).length > 0)
      openSheet(<ConfirmEndSheet jobId={jobId} initialEnd={end} />);
    else endJobNow(end);
  }

  function discardJob(): void {
    jobs.discardJob(jobId);
    navigator.navigate('Dashboard');
  }

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title="Discard this job?"
        message={`The job, its notes and its ${formatCount(entryCount, 'entry', 'entries')} are deleted. This cannot be undone.`}
        icon="trash-can-outline"
        confirmLabel="Discard job"
        isDestructive
        onConfirm={discardJob}
      />,
    );
  }

  return (
    <SheetLayout
      title="End job"
      subtitle="How did it end?"
      icon="stop-circle-outline"
      tone="danger"
    >
      {(Object.keys(OUTCOME_HAS_DETAILS) as Outcome[]).map((outcome) => (
        <ListRow
          key={outcome}
          title={OUTCOME_LABELS[outcome]}
          icon={OUTCOME_ICONS[outcome]}
          className={CARD_CLASSES}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          caption="Started by accident"
          variant="destructiveOutline"
          className="flex-1 border-transparent px-1"
          onPress={confirmDiscard}
        />
        <Button
          label="Job details"
          caption="Reference, simulation"
          variant="ghost"
          className="flex-1 px-1"
          onPress={() => openSheet(<JobDetailsSheet jobId={jobId} />)}
        />
      </View>
    </SheetLayout>
  );
}
