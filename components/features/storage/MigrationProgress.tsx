import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { ProgressBar } from '@/components/primitives/feedback/ProgressBar';
import { useStores } from '@/hooks/use-app';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { formatNumber } from '@/lib/domain/text/text-format';

export function MigrationProgress({ className }: { className?: string }): ReactElement {
  const { movedCount, jobCount } = useStoreSelector(useStores().jobMigration, (state) => state);
  return (
    <Card className={twMerge('gap-1.5 px-4 py-3', className)}>
      <Text className="font-semibold">Updating your job history</Text>
      <ProgressBar label="Update progress" fraction={movedCount / Math.max(jobCount, 1)} />
      <Text color="muted" isTabular className="text-sm">
        {`${formatNumber(movedCount)} of ${formatNumber(jobCount)} jobs. You can record as usual.`}
      </Text>
    </Card>
  );
}
