import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { useNavigator } from '@/hooks/use-navigator';
import { useSettings } from '@/hooks/use-settings';
import { useSheet } from '@/hooks/use-sheet';
import { getEndJobWarnings } from '@/lib/domain/job/end-job-checks';
import { type Outcome, OUTCOMES } from '@/lib/domain/job/job';
import { OUTCOME_LABELS } from '@/lib/domain/job/labels';
import { formatCount } from '@/lib/domain/text/text-format';

import { OUTCOME_ICONS } from '../job/appearance';

export function EndJobSheet({ jobId }: { jobId: string }): ReactElement {
  const { jobs, vitalsDraft } = useStores();
  const job = useJob(jobId);
  const { confirmations, requiredTimings } = useSettings((settings) => settings);
  const { openSheet, closeSheet } = useSheet();
  const navigator = useNavigator();
  const getNow = useGetNow();

  function endJob(outcome: Outcome): void {
    jobs.endJob(jobId, { outcome, endedAt: getNow() });
    navigator.navigate('Dashboard');
    if (outcome === 'handover') navigator.navigate('Report', { jobId, view: 'handover' });
  }

  function selectOutcome(outcome: Outcome): void {
    const hasVitalsDraft = vitalsDraft.getState().draftsByJobId[jobId] !== undefined;
    const warnings = getEndJobWarnings(job, outcome, { requiredTimings, hasVitalsDraft });
    if (!confirmations && warnings.length === 0) {
      closeSheet();
      endJob(outcome);
      return;
    }
    openSheet(
      <ConfirmSheet
        title={`End as ${OUTCOME_LABELS[outcome].toLowerCase()}?`}
        message="The clocks stop and the job moves to Jobs, where you can still correct it."
        icon={OUTCOME_ICONS[outcome]}
        confirmLabel={warnings.length > 0 ? 'End job anyway' : 'End job'}
        onConfirm={() => endJob(outcome)}
      >
        {warnings.map(({ title, detail }) => (
          <Notice key={title} tone="warning" title={title} message={detail} />
        ))}
      </ConfirmSheet>,
    );
  }

  function discardJob(): void {
    jobs.discardJob(jobId);
    navigator.navigate('Dashboard');
  }

  function confirmDiscard(): void {
    openSheet(
      <ConfirmSheet
        title="Discard this job?"
        message={`The job, its notes and its ${formatCount(job.entries.length, 'entry', 'entries')} are deleted. This cannot be undone.`}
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
      {OUTCOMES.map((outcome) => (
        <ListRow
          key={outcome}
          title={OUTCOME_LABELS[outcome]}
          icon={OUTCOME_ICONS[outcome]}
          className={CARD_CLASSES}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
      <Button
        label="Started by accident? Discard"
        variant="destructiveOutline"
        className="border-transparent"
        onPress={confirmDiscard}
      />
    </SheetLayout>
  );
}
