import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/primitives/feedback/ConfirmSheet';
import { Button, type ButtonProps } from '@/components/primitives/form/Button';
import { OptionTile } from '@/components/primitives/form/OptionTile';
import { useGetNow } from '@/hooks/use-clock';
import { useJobSelector } from '@/hooks/use-job';
import { useJobActions } from '@/hooks/use-job-actions';
import { useSheet } from '@/hooks/use-sheet';
import { eraseTexts, findErasableTexts } from '@/lib/domain/job/erase-text';

interface EraseTextProps {
  jobId: string;
  entryId: string;
}

function EraseTextSheet({ jobId, entryId }: EraseTextProps): ReactElement {
  const texts = useJobSelector(jobId, (job) => findErasableTexts(job, entryId));
  const { updateJob } = useJobActions(jobId);
  const getNow = useGetNow();
  const [selectedTexts, setSelectedTexts] = useState(texts);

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
      onConfirm={() => updateJob((job) => eraseTexts(job, entryId, selectedTexts, getNow()))}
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
