import fc from 'fast-check';

import { ARREST_EVENTS, MARKER } from '@/lib/domain/catalogue';
import type { Job } from '@/lib/domain/job';
import { formatClockTime } from '@/lib/domain/time-format';
import { buildTimelineModel, formatOriginOffset, type TimeRange } from '@/lib/domain/timeline';
import {
  CLUSTER_SPACING,
  clusterEntries,
  getAxisTicks,
  getChartTimestamp,
  getExtent,
  getViewport,
} from '@/lib/domain/timeline-layout';

import {
  buildCompletedJob,
  buildEvent,
  buildInitialEvent,
  buildJob,
  buildPhase,
  buildVitals,
  parseTime,
} from '../support/job-builder';

const NOW = parseTime('11:00');

function buildModel(job: Job) {
  const model = buildTimelineModel(job, NOW);
  if (!model) throw new Error('Expected job to have a timed entry');
  return model;
}

function buildRange(start: string, end: string): TimeRange {
  return { startMs: parseTime(start).epochMs, endMs: parseTime(end).epochMs };
}

describe('model', () => {
  test('a job with no timed entry has no chart', () => {
    expect(buildTimelineModel(buildJob([buildEvent('txa', null)]), NOW)).toBeNull();
  });

  test('a phase band runs to the next phase, and the last to job end', () => {
    const phases = [buildPhase('activation', '10:00'), buildPhase('onScene', '10:12')];
    expect(buildModel(buildCompletedJob(phases, '10:40')).phaseBands).toEqual([
      { phase: 'activation', ...buildRange('10:00', '10:12') },
      { phase: 'onScene', ...buildRange('10:12', '10:40') },
    ]);
  });

  test('each timed entry is in the lane of its kind', () => {
    const job = buildJob([
      buildEvent('txa', '10:01'),
      buildEvent('txa', null),
      buildEvent('splint', '10:02'),
      buildInitialEvent('arrestTime', null, '10:03'),
      buildEvent(ARREST_EVENTS.shock, '10:04'),
      buildVitals('10:05'),
      buildEvent(MARKER, '10:06'),
    ]);
    expect(buildModel(job).lanes.map(({ key, entries }) => `${key} ${entries.length}`)).toEqual([
      'drug 1',
      'intervention 1',
      'arrest 2',
      'vitals 1',
      'marker 1',
    ]);
  });

  test('CPR periods exclude the time between ROSC and re-arrest', () => {
    const job = buildJob([
      buildEvent(ARREST_EVENTS.cprStart, '10:09'),
      buildEvent(ARREST_EVENTS.rosc, '10:20'),
      buildEvent(ARREST_EVENTS.reArrest, '10:24'),
    ]);
    expect(buildModel(job).cprPeriods).toMatchObject([
      buildRange('10:09', '10:20'),
      buildRange('10:24', '11:00'),
    ]);
  });

  test('a job ended hours late is not compressed', () => {
    const phases = [buildPhase('activation', '10:00'), buildPhase('hospitalArrival', '11:00')];
    expect(buildModel(buildCompletedJob(phases, '19:00')).range).toEqual(
      buildRange('10:00', '11:09'),
    );
  });

  test('a single entry still has a range to draw', () => {
    expect(buildModel(buildJob([buildEvent('txa', '11:00')])).range).toEqual(
      buildRange('11:00', '11:02'),
    );
  });

  test.each([
    ['10:04', 'T+4:00'],
    ['10:00', 'T+0:00'],
    ['09:58', 'T−2:00'],
    ['11:04:10', 'T+1:04:10'],
  ])('%s is %s from 10:00', (time, expected) => {
    expect(formatOriginOffset(parseTime(time), parseTime('10:00'))).toBe(expected);
  });
});

describe('layout', () => {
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

  test('clusters hold every entry once and never overlap', () => {
    const offsetsMs = fc.array(fc.nat(3_600_000), { minLength: 100, maxLength: 100 });
    fc.assert(
      fc.property(offsetsMs, (offsets) => {
        const times = offsets.map((offsetMs) => new Date(HOUR.startMs + offsetMs).toISOString());
        const { entries } = buildModel(buildJob(times.map((time) => buildEvent('txa', time))));
        const clusters = clusterEntries(entries, SCALE);
        const gaps = clusters.slice(1).map(({ x }, index) => x - clusters[index].x);
        expect(clusters.flatMap((cluster) => cluster.entries)).toEqual(entries);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(CLUSTER_SPACING);
      }),
      { numRuns: 20 },
    );
  });

  test('axis labels follow a clock change', () => {
    const model = buildModel(
      buildJob([
        buildPhase('activation', '2027-10-31T01:30+01:00'),
        buildPhase('onScene', '2027-10-31T01:00Z'),
        buildPhase('atPatient', '2027-10-31T01:30Z'),
      ]),
    );
    const labels = getAxisTicks({ viewport: model.range, width: 300 }).map((tickMs) =>
      formatClockTime(getChartTimestamp(model, tickMs), undefined, 'HH:mm'),
    );
    expect(labels).toEqual(['01:30', '01:45', '01:00', '01:15', '01:30']);
  });

  test('an entry dated a year out gives only a few axis ticks', () => {
    const viewport = buildRange('2026-01-10T10:00Z', '10:00');
    expect(getAxisTicks({ viewport, width: 300 }).length).toBeLessThanOrEqual(6);
  });
});
