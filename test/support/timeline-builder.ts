import { layOutChart } from '@/components/features/timeline/layout-chart';
import { getViewport, type TimeRange } from '@/components/features/timeline/time-scale';
import { buildTimelineModel } from '@/components/features/timeline/timeline-model';
import type { Job } from '@/lib/domain/job/job';

import { parseTime } from './job-builder';

export const NOW = parseTime('11:00');

export function buildModel(job: Job) {
  const model = buildTimelineModel(job, NOW);
  if (!model) throw new Error('Expected job to have a timed entry');
  return model;
}

export function buildChart(job: Job, { width = 364, fontSize = 12, zoom = 1 } = {}) {
  const model = buildModel(job);
  return layOutChart(model, {
    viewport: getViewport(model.range, zoom, model.medianMs),
    width,
    fontSize,
    getTimestamp: (epochMs) => ({ epochMs, utcOffsetMinutes: 0 }),
  });
}

export function buildRange(start: string, end: string): TimeRange {
  return { startMs: parseTime(start).epochMs, endMs: parseTime(end).epochMs };
}
