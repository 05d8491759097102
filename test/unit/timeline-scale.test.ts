import { getAxisTicks, getExtent, getViewport } from '@/components/features/timeline/time-scale';

import { buildRange } from '../support/timeline-builder';

const HOUR = buildRange('10:00', '11:00');
const SCALE = { viewport: HOUR, left: 50, right: 350 };

test('a range is drawn to scale and clipped to the viewport', () => {
  expect(getExtent(SCALE, buildRange('10:30', '11:30'))).toEqual({ x: 200, width: 150 });
});

test('a range outside the viewport is not drawn', () => {
  expect(getExtent(SCALE, buildRange('09:00', '09:30'))).toBeNull();
});

test('a zoomed viewport stays inside the job', () => {
  expect(getViewport(HOUR, 4, HOUR.endMs)).toEqual(buildRange('10:45', '11:00'));
});

test('a viewport of one year has at most six axis ticks', () => {
  const viewport = buildRange('2026-01-10T10:00Z', '10:00');
  expect(getAxisTicks({ ...SCALE, viewport }, 52).length).toBeLessThanOrEqual(6);
});
