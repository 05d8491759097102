import { type ReactElement, startTransition, useEffect, useState } from 'react';

import { Card } from '@/components/primitives/display/Card';
import { Text } from '@/components/primitives/display/Text';
import { useStores } from '@/hooks/use-app';
import type { JobSummary } from '@/lib/domain/job/job-summary';
import type { Audit } from '@/lib/reports/audit';

import { JobProgress } from '../exports/JobProgress';
import { AuditFigures } from './AuditFigures';

interface AuditState {
  /** The jobs that the other fields describe. */
  summaries: JobSummary[];
  processedCount: number;
  audit: Audit | null;
}

/** Reads the jobs while the screen is visible, and never shows the figures of other jobs. */
export function AuditLoader({ summaries }: { summaries: JobSummary[] }): ReactElement {
  const { auditJobs } = useStores().exports;
  const [state, setState] = useState<AuditState | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    function reportState(processedCount: number, audit: Audit | null = null): void {
      // A transition, because rendering the charts in one task would delay a tap.
      if (!signal.aborted) startTransition(() => setState({ summaries, processedCount, audit }));
    }
    void auditJobs(summaries, { signal, onProgress: reportState }).then((audit) =>
      reportState(summaries.length, audit),
    );
    return () => controller.abort();
  }, [auditJobs, summaries]);

  const currentState = state?.summaries === summaries ? state : null;
  if (currentState?.audit) return <AuditFigures audit={currentState.audit} />;
  return (
    <Card className="p-3">
      <Text className="px-1 font-semibold">Reading jobs</Text>
      <JobProgress
        label="Audit progress"
        processedCount={currentState?.processedCount ?? 0}
        jobCount={summaries.length}
      />
    </Card>
  );
}
