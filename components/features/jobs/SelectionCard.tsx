import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button } from '@/components/primitives/form/Button';
import { useStores } from '@/hooks/use-app';
import { useSheet } from '@/hooks/use-sheet';
import { useToast } from '@/hooks/use-toast';
import { formatNumber, formatCount } from '@/lib/domain/text/text-format';

import { useOpenExportSheet } from '../exports/use-open-export-sheet';
import type { JobSelection } from './use-job-selection';

interface SelectionCardProps {
  selection: JobSelection;
  /** False while the list is empty or still loading, when "all" would be only some of the jobs. */
  canSelectAll: boolean;
}

export function SelectionCard({ selection, canSelectAll }: SelectionCardProps): ReactElement {
  const { selectedJobs, isAllSelected, selectAll, resetSelection, exitSelectMode } = selection;
  const { jobs } = useStores();
  const { openSheet } = useSheet();
  const showToast = useToast();
  const openExportSheet = useOpenExportSheet();
  const [isDeleting, setIsDeleting] = useState(false);
  const jobCountText = formatCount(selectedJobs.length, 'job');
  const isActionDisabled = selectedJobs.length === 0 || isDeleting;

  async function deleteSelectedJobs(): Promise<void> {
    setIsDeleting(true);
    const result = await jobs.deleteJobs(selectedJobs.map(({ id }) => id));
    setIsDeleting(false);
    if (result === 'failed') {
      showToast('error', 'Nothing was deleted', 'Storage may be full. Free some and try again.');
      return;
    }
    exitSelectMode();
    if (result === 'deleted') showToast('success', `${jobCountText} deleted`);
    else showToast('error', `${jobCountText} removed`, 'Erasing finishes once storage has room.');
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={`Delete ${jobCountText}?`}
        icon="delete-outline"
        message="Every time, entry and note is removed from this device. This cannot be undone, so export first if you need a copy."
        confirmLabel={`Delete ${jobCountText}`}
        isDestructive
        onConfirm={() => void deleteSelectedJobs()}
      />,
    );
  }

  return (
    <Card className="gap-1.5 p-2">
      <Text isTabular aria-live="polite" className="px-1 font-semibold">
        {isDeleting ? `Deleting ${jobCountText}` : `${formatNumber(selectedJobs.length)} selected`}
      </Text>
      <View className="flex-row gap-2">
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          icon={isAllSelected ? 'checkbox-multiple-blank-outline' : 'check-all'}
          size="stacked"
          className="flex-1"
          isDisabled={!canSelectAll || isDeleting}
          onPress={isAllSelected ? resetSelection : selectAll}
        />
        <Button
          label="Delete"
          icon="delete-outline"
          variant="destructiveOutline"
          size="stacked"
          className="flex-1"
          isDisabled={isActionDisabled}
          onPress={confirmDeletion}
        />
        <Button
          label="Export"
          icon="export-variant"
          variant="primary"
          size="stacked"
          className="flex-1"
          isDisabled={isActionDisabled}
          onPress={() => openExportSheet(selectedJobs)}
        />
      </View>
    </Card>
  );
}
