import type { ReactElement } from 'react';

import { ScrollColumn } from '@/components/primitives/layout/ScrollColumn';
import { PHASES } from '@/lib/domain/job/entry';

import { PhaseRow } from './PhaseRow';

export function TimingsPane({ jobId }: { jobId: string }): ReactElement {
  return (
    <ScrollColumn className="justify-end pt-0">
      {PHASES.map((phase) => (
        <PhaseRow key={phase} jobId={jobId} phase={phase} />
      ))}
    </ScrollColumn>
  );
}
