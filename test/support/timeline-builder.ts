import { buildTimelineModel, type TimeRange } from '@/components/features/timeline/timeline-model';
import type { Job } from '@/lib/domain/job/job';

import { parseTime } from './job-builder';

export const NOW = parseTime('11:00');

export function buildModel(job: Job) {
  const model = buildTimelineModel(job, NOW);
  if (!model) throw new Error('Expected job to have a timed entry');
  return model;
}

export function buildRange(start: string, end: string): TimeRange {
  return { startMs: parseTime(start).epochMs, endMs: parseTime(end).epochMs };
}
