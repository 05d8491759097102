import type { ReactElement } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { SectionLabel } from '@/components/primitives/display/SectionLabel';
import { ScrollArea } from '@/components/primitives/layout/ScrollArea';
import { useJobSelector } from '@/hooks/use-job';
import { getJobIndex } from '@/lib/domain/job/job-index';
import { formatClockTime } from '@/lib/domain/time/time-format';
import { calculateNews2 } from '@/lib/domain/vitals/news2';

import { ParameterPoints } from './ParameterPoints';
import { useNews2Patient } from './use-news2-patient';

/** The latest saved set, for comparison while another is typed. */
export function LatestSetCard({ jobId }: { jobId: string }): ReactElement | null {
  const snapshot = useJobSelector(jobId, (job) => getJobIndex(job).vitals.at(-1));
  const patient = useNews2Patient(jobId);
  if (!snapshot) return null;
  return (
    <ScrollArea className="shrink">
      <Card className="gap-2 p-3">
        <SectionLabel className="px-0 pt-0">
          {`Latest saved set · ${formatClockTime(snapshot.time, undefined, 'HH:mm')}`}
        </SectionLabel>
        <ParameterPoints vitals={snapshot} points={calculateNews2(snapshot, patient).points} />
      </Card>
    </ScrollArea>
  );
}
