import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/form/Button';
import { useSheet } from '@/hooks/use-sheet';

import { JobDetailsSheet } from './JobDetailsSheet';

export function JobDetailsButton({ jobId }: { jobId: string }): ReactElement {
  const { openSheet } = useSheet();
  return (
    <Button
      label="Details"
      icon="tag-outline"
      variant="ghost"
      size="compact"
      onPress={() => openSheet(<JobDetailsSheet jobId={jobId} />)}
    />
  );
}
