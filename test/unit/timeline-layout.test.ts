import fc from 'fast-check';

import {
  CLUSTER_SPACING,
  clusterEntries,
  getAxisTicks,
  getExtent,
  getViewport,
} from '@/components/features/timeline/timeline-layout';

import { buildEvent, buildJob } from '../support/job-builder';
import { buildModel, buildRange } from '../support/timeline-builder';

const HOUR = buildRange('10:00', '11:00');
const SCALE = { viewport: HOUR, width: 300 };

test('a range is drawn to scale and clipped to the viewport', () => {
  expect(getExtent(SCALE, buildRange('10:30', '11:30'))).toEqual({ x: 150, width: 150 });
});

test('a range outside the viewport is not drawn', () => {
  expect(getExtent(SCALE, buildRange('09:00', '09:30'))).toBeNull();
});

test('a zoomed viewport stays inside the job', () => {
  expect(getViewport(HOUR, 4, HOUR.endMs)).toEqual(buildRange('10:45', '11:00'));
});

describe('clusters', () => {
  const timedEntries = fc
    .array(fc.nat(3_600_000), { minLength: 100, maxLength: 100 })
    .map((offsetsMs) =>
      offsetsMs.map((offsetMs) => new Date(HOUR.startMs + offsetMs).toISOString()),
    )
    .map((times) => buildModel(buildJob(times.map((time) => buildEvent('txa', time)))).entries);

  test('contain every entry once', () => {
    fc.assert(
      fc.property(timedEntries, (entries) => {
        const clusters = clusterEntries(entries, SCALE);
        expect(clusters.flatMap((cluster) => cluster.entries)).toEqual(entries);
      }),
      { numRuns: 20 },
    );
  });

  test('are at least CLUSTER_SPACING apart', () => {
    fc.assert(
      fc.property(timedEntries, (entries) => {
        const clusters = clusterEntries(entries, SCALE);
        const gaps = clusters.slice(1).map(({ x }, index) => x - clusters[index].x);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(CLUSTER_SPACING);
      }),
      { numRuns: 20 },
    );
  });
});

test('a viewport of one year has at most six axis ticks', () => {
  const viewport = buildRange('2026-01-10T10:00Z', '10:00');
  expect(getAxisTicks({ viewport, width: 300 }).length).toBeLessThanOrEqual(6);
});
