import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Notice } from '@/components/primitives/feedback/Notice';
import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { useStores } from '@/hooks/use-app';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useNavigator } from '@/hooks/use-navigator';
import { useSheet } from '@/hooks/use-sheet';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { eraseTexts, findErasableTexts } from '@/lib/domain/job/erase-text';
import { containsText } from '@/lib/storage/raw-jobs';

interface EraseTextProps {
  jobId: string;
  entryId: string;
}

function EraseTextSheet({ jobId, entryId }: EraseTextProps): ReactElement {
  const texts = useJobSelector(jobId, (job) => findErasableTexts(job, entryId));
  const { updateJob } = useJobActions(jobId);
  const getNow = useGetNow();
  const [selectedTexts, setSelectedTexts] = useState(texts);
  const { exportCache, storageStatus } = useStores();
  const navigator = useNavigator();
  // A raw value has no reliable structure, so editing it could destroy another entry's only copy.
  const isInUnreadableData = useStoreSelector(storageStatus, ({ unreadableRecords }) =>
    unreadableRecords.some(
      (record) =>
        'rawValue' in record && selectedTexts.some((text) => containsText(record.rawValue, text)),
    ),
  );

  function eraseSelectedTexts(): void {
    if (!updateJob((job) => eraseTexts(job, entryId, selectedTexts, getNow()))) return;
    exportCache.deleteAllFiles();
    if (isInUnreadableData) navigator.navigate('StorageProblems');
  }

  function toggleText(text: string): void {
    const otherTexts = selectedTexts.filter((other) => other !== text);
    setSelectedTexts(selectedTexts.includes(text) ? otherTexts : [...otherTexts, text]);
  }

  return (
    <ConfirmSheet
      title="Erase this text?"
      message="Ticked text is erased from the entry and its corrections, for good. Copies already shared keep it."
      icon="eraser"
      confirmLabel="Erase"
      isDestructive
      onConfirm={eraseSelectedTexts}
    >
      {texts.map((text) => (
        <OptionTile
          key={text}
          role="checkbox"
          label={text}
          className="flex-none px-6"
          isSelected={selectedTexts.includes(text)}
          onPress={() => toggleText(text)}
        />
      ))}
      {isInUnreadableData && (
        <Notice
          tone="warning"
          title="Also in unreadable data"
          message="It stays there until you delete that data, which opens next."
        />
      )}
    </ConfirmSheet>
  );
}

/** Renders nothing unless the entry has typed text, or had some before a correction. */
export function EraseTextButton({
  jobId,
  entryId,
  ...buttonProps
}: EraseTextProps & Pick<ButtonProps, 'size' | 'variant' | 'className'>): ReactElement | null {
  const hasText = useJobSelector(jobId, (job) => findErasableTexts(job, entryId).length > 0);
  const { openSheet } = useSheet();
  if (!hasText) return null;
  return (
    <Button
      label="Erase text"
      icon="eraser"
      onPress={() => openSheet(<EraseTextSheet jobId={jobId} entryId={entryId} />)}
      {...buttonProps}
    />
  );
}
