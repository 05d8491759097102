import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { Notice } from '@/components/primitives/feedback/Notice';
import { SheetLayout } from '@/components/primitives/feedback/SheetLayout';
import { Button } from '@/components/primitives/form/Button';
import { SwitchRow } from '@/components/primitives/form/SwitchRow';
import { useActiveJobId } from '@/hooks/use-job';
import { useSheet } from '@/hooks/use-sheet';
import type { MergeStatus } from '@/lib/backup/job-merge';
import { formatCount, formatNumber, joinParts } from '@/lib/domain/text/text-format';
import { formatTimestamp } from '@/lib/domain/time/time-format';
import { countChangedJobs, type MergeCounts, type OpenedBackup } from '@/lib/stores/backup-import';

const COUNT_LABELS: [MergeStatus, string][] = [
  ['new', 'New'],
  ['updated', 'Updated'],
  ['present', 'Already here'],
];

const SKIP_REASONS: [MergeStatus, string][] = [
  ['older', 'This device has a later copy, which is kept.'],
  ['diverged', 'Changed both here and on the other device. This device’s copy is kept.'],
  ['active', 'It is running on this device.'],
  ['unreadableHere', 'This device’s copy cannot be read. Delete that copy, then import again.'],
];

interface ImportPreviewSheetProps {
  backup: OpenedBackup;
  counts: MergeCounts;
  onImport: (restoresSettings: boolean) => void;
}

export function ImportPreviewSheet({
  backup,
  counts,
  onImport,
}: ImportPreviewSheetProps): ReactElement {
  const { closeSheet } = useSheet();
  const hasActiveJob = useActiveJobId() !== null;
  const [restoresSettings, setRestoresSettings] = useState(false);
  const { callSign, createdAt } = backup.manifest;
  const changedCount = countChangedJobs(counts);
  const importLabel =
    changedCount > 0 ? `Import ${formatCount(changedCount, 'job')}` : 'Restore settings';
  return (
    <SheetLayout
      title="Import a backup"
      subtitle={joinParts([callSign, formatTimestamp(createdAt, 'd MMM yyyy, HH:mm')])}
      icon="tray-arrow-down"
      footer={
        changedCount > 0 || restoresSettings ? (
          <Button
            label={importLabel}
            variant="primary"
            onPress={() => onImport(restoresSettings)}
          />
        ) : (
          <Button label="Nothing to import" onPress={closeSheet} />
        )
      }
    >
      <View className="flex-row gap-2">
        {COUNT_LABELS.map(([status, label]) => (
          <Card
            key={status}
            accessible
            role="group"
            aria-label={`${label}: ${counts[status] ?? 0}`}
            className="flex-1 justify-between p-3"
          >
            <Text color="muted" maxFontSizeMultiplier={1.3} className="text-sm">
              {label}
            </Text>
            <Text isTabular maxFontSizeMultiplier={1} className="text-2xl font-bold">
              {formatNumber(counts[status] ?? 0)}
            </Text>
          </Card>
        ))}
      </View>
      {SKIP_REASONS.filter(([status]) => counts[status]).map(([status, reason]) => (
        <Notice
          key={status}
          tone={status === 'older' ? 'neutral' : 'warning'}
          icon="information-outline"
          title={`${formatCount(counts[status] ?? 0, 'job')} left out`}
          message={reason}
        />
      ))}
      {backup.settings && (
        <Card>
          <SwitchRow
            title="Restore settings too"
            subtitle={
              hasActiveJob
                ? 'Not while a job is running'
                : 'Replaces your lists, headings and call sign'
            }
            isOn={restoresSettings}
            isDisabled={hasActiveJob}
            onChange={setRestoresSettings}
          />
        </Card>
      )}
    </SheetLayout>
  );
}
