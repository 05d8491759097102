import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/primitives/feedback/EmptyState';
import { useClockSelector } from '@/hooks/use-clock';
import { useJob } from '@/hooks/use-job';
import { SECOND_MS } from '@/lib/domain/time/timestamp';

import { buildTimelineModel } from './timeline-model';
import { TimelineChart } from './TimelineChart';
import { TimelineList } from './TimelineList';

/** How often the chart of a running job is drawn again to the present. */
const REDRAW_INTERVAL_MS = 10 * SECOND_MS;

export function Timeline({ jobId }: { jobId: string }): ReactElement {
  const job = useJob(jobId);
  const [chosenView, setChosenView] = useState<'chart' | 'list' | null>(null);
  const epochMs = useClockSelector((now) =>
    job.endedAt ? 0 : Math.ceil(now.epochMs / REDRAW_INTERVAL_MS) * REDRAW_INTERVAL_MS,
  );
  const utcOffsetMinutes = useClockSelector((now) => now.utcOffsetMinutes);
  const model = buildTimelineModel(job, { epochMs, utcOffsetMinutes });

  if (job.entries.length === 0) {
    return (
      <EmptyState
        icon="chart-timeline-variant"
        title="Nothing on the timeline yet"
        message="Stamp a phase, save vitals or log an event, and the job is drawn here to scale."
      />
    );
  }
  // Phases alone read better as a list.
  const defaultView = model?.rows.length || model?.snapshots.length ? 'chart' : 'list';
  if (model && (chosenView ?? defaultView) === 'chart')
    return <TimelineChart key={jobId} model={model} onShowList={() => setChosenView('list')} />;
  return <TimelineList job={job} onShowChart={model && (() => setChosenView('chart'))} />;
}
