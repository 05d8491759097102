import type { TimedEntry } from '@/lib/domain/time/time-order';
import { MINUTE_MS, SECOND_MS } from '@/lib/domain/time/timestamp';
import type { TimeRange } from './timeline-model';

/** The narrowest distance between the centres of two clusters, in points. */
export const CLUSTER_SPACING = 26;
const MIN_TICK_SPACING = 52;
const TICK_STEP_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 360, 720];
const MIN_VIEWPORT_MS = 60 * SECOND_MS;
const DAY_MINUTES = 24 * 60;

/** Maps the instants of `viewport` onto `width` points. */
export interface TimeScale {
  viewport: TimeRange;
  width: number;
}

export interface Cluster {
  /** The position of the first entry. */
  x: number;
  entries: TimedEntry[];
}

export function getSpanMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getX({ viewport, width }: TimeScale, epochMs: number): number {
  return ((epochMs - viewport.startMs) / getSpanMs(viewport)) * width;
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

/** Groups the entries inside the viewport so that no two groups overlap. `entries` is in time order. */
export function clusterEntries(entries: TimedEntry[], scale: TimeScale): Cluster[] {
  const clusters: Cluster[] = [];
  for (const entry of entries) {
    const x = getX(scale, entry.time.epochMs);
    if (x < 0 || Math.round(x) > scale.width) continue;
    const lastCluster = clusters.at(-1);
    if (lastCluster && x - lastCluster.x < CLUSTER_SPACING) lastCluster.entries.push(entry);
    else clusters.push({ x, entries: [entry] });
  }
  return clusters;
}

/** Returns round instants inside the viewport, far enough apart to label. */
export function getAxisTicks({ viewport, width }: TimeScale): number[] {
  const minStepMinutes = ((getSpanMs(viewport) / width) * MIN_TICK_SPACING) / MINUTE_MS;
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
  const startX = Math.max(getX(scale, range.startMs), 0);
  const endX = Math.min(getX(scale, range.endMs), scale.width);
  return endX >= startX ? { x: startX, width: endX - startX } : null;
}
