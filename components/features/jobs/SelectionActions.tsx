import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useErrorToast } from '@/hooks/use-error-toast';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { formatCount } from '@/lib/domain/text/text-format';
import { MAX_COMPARED_JOB_COUNT, MIN_COMPARED_JOB_COUNT } from '@/lib/reports/comparison';

import { useStartBackup } from '../backup/use-start-backup';
import { useOpenExportSheet } from '../exports/use-open-export-sheet';
import type { JobSelection } from './use-job-selection';

interface SelectionActionsProps {
  selection: JobSelection;
  /** The number of jobs in the list. */
  matchCount: number;
}

export function SelectionActions({ selection, matchCount }: SelectionActionsProps): ReactElement {
  const { checkedIds, hiddenCount, selectAll, selectNone, exitSelectMode } = selection;
  const { jobs, history } = useStores();
  const navigator = useNavigator();
  const { openSheet } = useSheet();
  const showError = useErrorToast();
  const showConfirmation = useConfirmation();
  const openExportSheet = useOpenExportSheet();
  const startBackup = useStartBackup();
  const [isDeleting, setIsDeleting] = useState(false);
  const jobIds = [...(checkedIds ?? [])];
  const jobCountText = formatCount(jobIds.length, 'job');

  async function deleteSelectedJobs(): Promise<void> {
    setIsDeleting(true);
    const result = await jobs.deleteJobs(jobIds);
    setIsDeleting(false);
    if (result === 'failed') {
      showError('Nothing was deleted', 'Storage may be full. Free some and try again.');
      return;
    }
    exitSelectMode();
    if (result === 'deleted') showConfirmation(`${jobCountText} deleted`);
    else showError(`${jobCountText} removed`, 'Erasing finishes once storage has room.');
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={`Delete ${jobCountText}?`}
        icon="delete-outline"
        message="Every time, entry and note is removed from this device. This cannot be undone, so export or back up first if you need a copy."
        confirmLabel={`Delete ${jobCountText}`}
        isDestructive
        onConfirm={() => void deleteSelectedJobs()}
      >
        {hiddenCount > 0 && (
          <Notice
            tone="warning"
            title={`Includes ${formatCount(hiddenCount, 'job')} that the search or filter hides`}
          />
        )}
      </ConfirmSheet>,
    );
  }

  function openComparison(): void {
    if (jobIds.length >= MIN_COMPARED_JOB_COUNT && jobIds.length <= MAX_COMPARED_JOB_COUNT) {
      navigator.navigate('Compare', { jobIds });
    } else {
      showError(
        `Select ${MIN_COMPARED_JOB_COUNT} to ${MAX_COMPARED_JOB_COUNT} jobs to compare`,
        `You have selected ${jobCountText}.`,
      );
    }
  }

  function exportSelectedJobs(): void {
    history
      .listJobs({ jobIds })
      .then((summaries) => openExportSheet(summaries), history.notifyChanged);
  }

  const isAllSelected = jobIds.length > 0 && jobIds.length - hiddenCount === matchCount;
  const buttonProps = {
    size: 'compact',
    className: 'flex-1 px-0',
    isDisabled: jobIds.length === 0 || isDeleting,
  } as const;
  return (
    <View className="flex-row gap-1">
      <Button
        label={isAllSelected ? 'Select none' : 'Select all'}
        shortLabel={isAllSelected ? 'None' : undefined}
        icon={isAllSelected ? 'checkbox-multiple-blank-outline' : 'check-all'}
        onPress={isAllSelected ? selectNone : selectAll}
        {...buttonProps}
        isDisabled={isDeleting}
      />
      <Button
        label="Delete"
        icon="delete-outline"
        variant="destructiveOutline"
        onPress={confirmDeletion}
        {...buttonProps}
      />
      <Button label="Compare" icon="table-column" onPress={openComparison} {...buttonProps} />
      <Button
        label="Back up"
        icon="shield-lock-outline"
        onPress={() => void startBackup({ jobIds, jobCount: jobIds.length })}
        {...buttonProps}
      />
      <Button
        label="Export"
        icon="export-variant"
        variant="primary"
        onPress={exportSelectedJobs}
        {...buttonProps}
      />
    </View>
  );
}
