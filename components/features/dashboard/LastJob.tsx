import type { ReactElement } from 'react';

import { CARD_CLASSES } from '@/components/primitives/display/Card';
import { ListRow } from '@/components/primitives/display/ListRow';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { useStores } from '@/hooks/use-app';
import { useIsLocked } from '@/hooks/use-is-locked';
import { useNavigator } from '@/hooks/use-navigator';
import type { JobSummary } from '@/lib/domain/job/job-summary';

import { JobRow } from '../jobs/JobRow';

export function LastJob({ summary }: { summary: JobSummary }): ReactElement {
  const { appLock } = useStores();
  const isLocked = useIsLocked();
  const navigator = useNavigator();

  async function openReport(): Promise<void> {
    if (await appLock.unlock()) navigator.navigate('Report', { jobId: summary.id, view: 'report' });
  }

  return (
    <>
      <SectionLabel>Last job</SectionLabel>
      {isLocked ? (
        <ListRow
          title="Locked"
          subtitle="Unlock to open it"
          icon="lock-outline"
          className={CARD_CLASSES}
          onPress={() => void openReport()}
        />
      ) : (
        <JobRow summary={summary} onPress={() => void openReport()} />
      )}
    </>
  );
}
