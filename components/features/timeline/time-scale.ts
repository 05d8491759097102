import { MINUTE_MS } from '@/lib/domain/time/timestamp';

const TICK_STEP_MINUTES = [1, 2, 5, 10, 15, 20, 30, 60, 120, 360, 720];
const MIN_VIEWPORT_MS = MINUTE_MS;
const DAY_MINUTES = 24 * 60;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Maps the instants of `viewport` onto the points from `left` to `right`. */
export interface TimeScale {
  viewport: TimeRange;
  left: number;
  right: number;
}

export function getSpanMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getX({ viewport, left, right }: TimeScale, epochMs: number): number {
  return left + ((epochMs - viewport.startMs) / getSpanMs(viewport)) * (right - left);
}

export function isInViewport({ viewport }: TimeScale, epochMs: number): boolean {
  return epochMs >= viewport.startMs && epochMs <= Math.ceil(viewport.endMs);
}

export function canZoomIn(viewport: TimeRange): boolean {
  return getSpanMs(viewport) / 2 >= MIN_VIEWPORT_MS;
}

/** Returns `1 / zoom` of `range`, centred as near to `centerMs` as its ends allow. */
export function getViewport(range: TimeRange, zoom: number, centerMs: number): TimeRange {
  const spanMs = getSpanMs(range) / zoom;
  const startMs = Math.max(range.startMs, Math.min(centerMs - spanMs / 2, range.endMs - spanMs));
  return { startMs, endMs: startMs + spanMs };
}

/** Returns round instants inside the viewport, at least `minSpacing` points apart. */
export function getAxisTicks({ viewport, left, right }: TimeScale, minSpacing: number): number[] {
  const minStepMinutes = ((getSpanMs(viewport) / (right - left)) * minSpacing) / MINUTE_MS;
  const stepMinutes =
    TICK_STEP_MINUTES.find((minutes) => minutes >= minStepMinutes) ??
    Math.ceil(minStepMinutes / DAY_MINUTES) * DAY_MINUTES;
  const stepMs = stepMinutes * MINUTE_MS;
  const firstIndex = Math.ceil(viewport.startMs / stepMs);
  const tickCount = Math.floor(viewport.endMs / stepMs) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepMs);
}

/** Returns the part of `range` inside the viewport in points, or null if there is none. */
export function getExtent(scale: TimeScale, range: TimeRange): { x: number; width: number } | null {
  const startX = Math.max(getX(scale, range.startMs), scale.left);
  const endX = Math.min(getX(scale, range.endMs), scale.right);
  return endX >= startX ? { x: startX, width: endX - startX } : null;
}
